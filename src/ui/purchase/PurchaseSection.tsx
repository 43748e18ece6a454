import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPurchasing, usePurchase, usePrice } from '../../purchase/PurchaseProvider';
import { useSettings } from '../../settings/SettingsProvider';
import { AppText } from '../components/AppText';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { Section } from '../components/Section';
import { colors } from '../theme/colors';
import { usePurchaseAction } from './use-purchase-action';

export function PurchaseSection(): ReactNode {
  const { t } = useTranslation();
  const adsRemoved = useSettings(settings => settings.adsRemoved);
  const isRestoring = usePurchase(state => state.runningAction === 'restore');
  const restorePurchase = usePurchaseAction('restore');
  return (
    <Section title={t('ads.sectionTitle')}>
      <RowCard>
        {adsRemoved ? (
          <CardRow icon={BadgeCheck} title={t('ads.adsRemoved')} detail={t('ads.thanks')}>
            <Check size={20} color={colors.success} />
          </CardRow>
        ) : (
          <RemoveAdsRow />
        )}
        <CardRow
          icon={RotateCcw}
          title={t('ads.restorePurchase')}
          isBusy={isRestoring}
          onPress={restorePurchase}
        />
      </RowCard>
    </Section>
  );
}

function RemoveAdsRow(): ReactNode {
  const { t } = useTranslation();
  const price = usePrice();
  const status = usePurchase(state => state.status);
  const isPurchasing = useIsPurchasing();
  const purchaseAdRemoval = usePurchaseAction('purchase');
  const isIncomplete = status === 'pending' || status === 'unverified';
  return (
    <CardRow
      icon={isIncomplete ? Clock : BadgeCheck}
      title={t('ads.removeAds')}
      detail={isIncomplete ? t(`ads.${status}Detail`) : undefined}
      isBusy={isPurchasing}
      onPress={purchaseAdRemoval}
    >
      {price && !isIncomplete ? <AppText variant="title">{price}</AppText> : null}
    </CardRow>
  );
}
