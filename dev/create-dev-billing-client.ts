import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Alert } from 'react-native';

import type { BillingClient } from '../src/services/billing-client';
import { createFakeBillingClient, type PaymentResult } from './fakes/fake-billing-client';

const OWNERSHIP_KEY = 'ownership';

function requestPayment(): Promise<PaymentResult> {
  return new Promise(resolve => {
    Alert.alert('Test purchase', 'Remove ads. Nothing is charged.', [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve('cancelled') },
      { text: 'Buy', onPress: () => resolve('purchased') },
    ]);
  });
}

/** The fake store of debug builds. Reinstalling the app deletes its purchase. */
export function createDevBillingClient(apiUrl: string): BillingClient {
  const storage = createAsyncStorage('hangok-dev-store');
  return createFakeBillingClient({
    apiUrl,
    fetch,
    requestPayment,
    readOwnership: async () =>
      (await storage.getItem(OWNERSHIP_KEY)) === 'purchased' ? 'purchased' : 'not_purchased',
    writeOwnership: status => storage.setItem(OWNERSHIP_KEY, status),
    // Only `purchase()` changes this store, so it has no events.
    subscribe: () => () => {},
  });
}
