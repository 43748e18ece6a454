import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eraser from 'lucide-react-native/icons/eraser';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '../../logging/logger';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { Section } from '../components/Section';
import { showToast } from '../components/show-toast';
import { DamagedDataCard } from './DamagedDataCard';
import { useClearCache } from './use-clear-cache';

export function StorageSection(): ReactNode {
  const { t } = useTranslation();
  const clearCache = useClearCache();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmClearCache(): Promise<void> {
    setIsConfirming(false);
    try {
      await clearCache();
      showToast({ message: t('settings.clearCache.done'), icon: CircleCheck });
    } catch (error) {
      logError(error);
      showToast({ message: t('settings.clearCache.failed'), icon: TriangleAlert });
    }
  }

  return (
    <Section title={t('settings.storage')}>
      <RowCard>
        <CardRow
          icon={Eraser}
          title={t('settings.clearCache.action')}
          detail={t('settings.clearCache.detail')}
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      <DamagedDataCard />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('settings.clearCache.title')}
        message={t('settings.clearCache.message')}
        confirmLabel={t('settings.clearCache.action')}
        isDestructive
        onConfirm={confirmClearCache}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}
