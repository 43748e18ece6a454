import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { useIsOnline } from '../../services/device-status';

/** Returns whether nothing is cached and no download is running or about to start. */
export function useIsCatalogMissing(): boolean {
  const { availability, isRefreshing, failure } = useCatalogStatus();
  const isOnline = useIsOnline();
  return availability === 'missing' && (!isOnline || (failure !== null && !isRefreshing));
}
