import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefreshCatalog } from '../../catalog/use-catalog-status';
import { showToast } from '../components/show-toast';

interface ManualRefresh {
  isRefreshing: boolean;
  startRefresh: () => void;
}

/** A catalog refresh that the user asked for. Unlike an automatic one, it reports its failure. */
export function useManualRefresh(): ManualRefresh {
  const { t } = useTranslation();
  const refreshCatalog = useRefreshCatalog();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh(): Promise<void> {
    setIsRefreshing(true);
    const result = await refreshCatalog();
    setIsRefreshing(false);
    if (result.status === 'failed') {
      const message =
        result.failure === 'storage' ? t('catalog.storageFull.title') : t('catalog.refreshFailed');
      showToast({ message, icon: CloudOff });
    }
  }

  return { isRefreshing, startRefresh };
}
