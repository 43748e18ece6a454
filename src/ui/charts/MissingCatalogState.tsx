import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { EmptyState } from '../components/EmptyState';
import { useManualRefresh } from './use-manual-refresh';

export function MissingCatalogState(): ReactNode {
  const { t } = useTranslation();
  const { startRefresh } = useManualRefresh();
  const cause = useCatalogStatus().failure === 'storage' ? 'storageFull' : 'noCache';
  return (
    <EmptyState
      icon={cause === 'storageFull' ? HardDrive : WifiOff}
      title={t(`catalog.${cause}.title`)}
      message={t(`catalog.${cause}.message`)}
      action={{ label: t('common.retry'), onPress: startRefresh }}
    />
  );
}
