import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { useDateFormatter } from '../../i18n/use-date-formatter';
import { useIsOnline } from '../../services/device-status';
import { Notice } from '../components/Notice';
import { DownloadProgressCard } from './DownloadProgressCard';
import { useManualRefresh } from './use-manual-refresh';

/** The state of an unfinished first download, or the Offline strip of a complete catalog. */
export function CatalogStatusBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatMonthAndDay } = useDateFormatter();
  const { availability, isRefreshing, progress, failure, checkedAt } = useCatalogStatus();
  const { startRefresh } = useManualRefresh();
  const isOnline = useIsOnline();

  if (availability === 'partial' && !isRefreshing && (failure !== null || !isOnline)) {
    return (
      <Notice
        variant="banner"
        icon={CloudOff}
        message={
          failure === 'storage' ? t('catalog.storageFull.title') : t('catalog.downloadPaused')
        }
        action={{ label: t('common.retry'), onPress: startRefresh }}
      />
    );
  }
  if (availability === 'partial' || availability === 'missing') {
    const fraction = progress?.totalCount ? progress.downloadedCount / progress.totalCount : 0;
    return <DownloadProgressCard percent={Math.floor(fraction * 100)} />;
  }
  if (!isOnline && checkedAt !== null) {
    const message = t('catalog.offline', { date: formatMonthAndDay(checkedAt) });
    return <Notice variant="banner" icon={WifiOff} message={message} />;
  }
  return null;
}
