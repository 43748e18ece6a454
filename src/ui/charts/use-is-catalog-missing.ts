import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { useIsOnline } from '../../services/device-status';

/** Returns whether nothing is cached and the download has failed or cannot start. */
export function useIsCatalogMissing(): boolean {
  const { availability, failure } = useCatalogStatus();
  const isOnline = useIsOnline();
  return availability === 'missing' && (!isOnline || failure !== null);
}
