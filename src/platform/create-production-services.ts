import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createApiAdProvider } from '../ads/api-ad-provider';
import { createApiClient } from '../api/api-client';
import type { Services } from '../services/services';
import { createVideoSearch } from '../videos/create-video-search';
import { getAppConfig } from './app-config';
import { createBillingClient } from './billing-client';
import { systemClipboard } from './clipboard';
import { createKeychainTokenStore } from './keychain-token-store';
import { createMicrophonePermission } from './microphone-permission';
import { createNetworkMonitor } from './network-monitor';
import { systemShareSheet } from './share-sheet';
import { createSpeechRecognizer } from './speech-recognizer';
import { createWebSocketCatalogUpdates } from './web-socket-catalog-updates';
import { WebViewVideoPlayer } from './WebViewVideoPlayer';

interface ProductionOptions {
  apiUrl: string;
  storageName: string;
}

export function createProductionServices({ apiUrl, storageName }: ProductionOptions): Services {
  const apiClient = createApiClient({ baseUrl: apiUrl, fetch });
  return {
    adProvider: createApiAdProvider(apiClient),
    apiClient,
    billingClient: createBillingClient(),
    catalogUpdates: createWebSocketCatalogUpdates(apiUrl),
    clipboard: systemClipboard,
    deviceLocale: getAppConfig().locale,
    keyValueStorage: createAsyncStorage(storageName),
    microphonePermission: createMicrophonePermission(),
    networkMonitor: createNetworkMonitor(apiUrl),
    shareSheet: systemShareSheet,
    signedOutTokenStore: createKeychainTokenStore(`${storageName}.signed-out`),
    speechRecognizer: createSpeechRecognizer(),
    tokenStore: createKeychainTokenStore(storageName),
    VideoPlayer: WebViewVideoPlayer,
    videoSearch: createVideoSearch(apiClient),
  };
}
