import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import type { PurchaseOutcome } from '../../purchase/purchase-operations';
import type { PurchaseAction } from '../../purchase/purchase-store';
import { usePurchase } from '../../purchase/PurchaseProvider';
import { useServices } from '../../services/ServicesContext';
import { showToast, type ToastContent } from '../components/show-toast';

/** Returns a function that runs `action` and reports its outcome in a toast. */
export function usePurchaseAction(action: PurchaseAction): () => Promise<void> {
  const { t } = useTranslation();
  const { networkMonitor } = useServices();
  const runAction = usePurchase(state => state.runAction);

  function describeOutcome(outcome: Exclude<PurchaseOutcome, 'cancelled'>): ToastContent {
    switch (outcome) {
      case 'purchased':
      case 'unacknowledged':
        return {
          message: t(action === 'restore' ? 'ads.toasts.restored' : 'ads.toasts.purchased'),
          icon: BadgeCheck,
        };
      case 'pending':
      case 'unverified':
        return { message: t(`ads.toasts.${outcome}`), icon: Clock };
      case 'not_purchased':
        return { message: t('ads.toasts.notPurchased'), icon: Info };
      case 'refunded':
      case 'unavailable':
        return { message: t(`ads.toasts.${outcome}`), icon: Info };
      case 'store_failed':
      case 'server_failed':
        return {
          message: t(
            outcome === 'store_failed' ? 'ads.toasts.storeFailed' : 'ads.toasts.serverFailed',
          ),
          icon: TriangleAlert,
          action: { label: t('common.tryAgain'), onPress: runActionWithToast },
        };
    }
  }

  async function runActionWithToast(): Promise<void> {
    if (!networkMonitor.isOnline()) {
      showToast({ message: t('ads.toasts.offline'), icon: WifiOff });
      return;
    }
    const outcome = await runAction(action);
    if (outcome !== 'cancelled') {
      showToast(describeOutcome(outcome));
    }
  }

  return runActionWithToast;
}
