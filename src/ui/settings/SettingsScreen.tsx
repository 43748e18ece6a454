import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '../account/AccountSection';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { PurchaseSection } from '../purchase/PurchaseSection';
import { VocalRangeSection } from '../range/VocalRangeSection';
import { PrivacySection } from './PrivacySection';
import { StorageSection } from './StorageSection';
import { TextSizeSection } from './TextSizeSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <CapsuleHeader title={t('common.tabs.Settings')} />
      <ScreenScrollView>
        <TextSizeSection />
        <AccountSection />
        <VocalRangeSection />
        <PurchaseSection />
        <StorageSection />
        <PrivacySection />
      </ScreenScrollView>
    </Screen>
  );
}
