import { useQuery } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { useIsOnline } from '../services/use-is-online';

/** Returns the store's localized price of ad removal, or `null` while it is unknown. */
export function usePrice(): string | null {
  const { billingClient } = useServices();
  const isOnline = useIsOnline();
  const { data: price = null } = useQuery({
    queryKey: ['price'],
    queryFn: () => billingClient.getPrice(),
    enabled: isOnline,
  });
  return price;
}
