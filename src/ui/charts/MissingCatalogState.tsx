import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ServerOff from 'lucide-react-native/icons/server-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { useIsOnline } from '../../services/device-status';
import { EmptyState } from '../components/EmptyState';
import { useManualRefresh } from './use-manual-refresh';

const ICONS = {
  unreadable: HardDrive,
  storageFull: HardDrive,
  serverError: ServerOff,
  unreachable: CloudOff,
  noCache: WifiOff,
};

function useMissingCause(): keyof typeof ICONS {
  const { isUnreadable, failure } = useCatalogStatus();
  const isOnline = useIsOnline();
  if (failure === 'storage') {
    return 'storageFull';
  }
  if (isUnreadable) {
    return 'unreadable';
  }
  if (!isOnline) {
    return 'noCache';
  }
  return failure === 'server' ? 'serverError' : 'unreachable';
}

export function MissingCatalogState(): ReactNode {
  const { t } = useTranslation();
  const { startRefresh } = useManualRefresh();
  const cause = useMissingCause();
  return (
    <EmptyState
      icon={ICONS[cause]}
      title={t(`catalog.${cause}.title`)}
      message={t(`catalog.${cause}.message`)}
      action={{ label: t('common.retry'), onPress: startRefresh }}
    />
  );
}
