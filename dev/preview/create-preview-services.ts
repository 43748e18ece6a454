import { createApiClient } from '../../src/api/api-client';
import { createWebSocketCatalogUpdates } from '../../src/platform/web-socket-catalog-updates';
import type { Services } from '../../src/services/services';
import { createVideoSearch } from '../../src/videos/create-video-search';
import { languageSetting } from './device-settings';
import { createPreviewAdProvider } from './stand-ins/ads';
import { createPreviewBillingClient } from './stand-ins/billing';
import { previewClipboard } from './stand-ins/clipboard';
import { IframeVideoPlayer } from './stand-ins/IframeVideoPlayer';
import { fetchWhileOnline, previewNetworkMonitor } from './stand-ins/network';
import { previewShareSheet } from './stand-ins/share';
import { previewMicrophonePermission, previewSpeechRecognizer } from './stand-ins/speech';
import { previewStorage } from './stand-ins/storage';
import { createPreviewTokenStore } from './stand-ins/token-store';

export function createPreviewServices(): Services {
  const apiUrl = `${location.origin}/api`;
  const apiClient = createApiClient({ baseUrl: apiUrl, fetch: fetchWhileOnline });
  return {
    adProvider: createPreviewAdProvider(apiClient),
    apiClient,
    billingClient: createPreviewBillingClient(apiUrl),
    catalogUpdates: createWebSocketCatalogUpdates(apiUrl),
    clipboard: previewClipboard,
    deviceLocale: languageSetting.getValue(),
    keyValueStorage: previewStorage,
    microphonePermission: previewMicrophonePermission,
    networkMonitor: previewNetworkMonitor,
    shareSheet: previewShareSheet,
    signedOutTokenStore: createPreviewTokenStore('preview/signed-out-tokens'),
    speechRecognizer: previewSpeechRecognizer,
    tokenStore: createPreviewTokenStore('preview/token'),
    VideoPlayer: IframeVideoPlayer,
    videoSearch: createVideoSearch(apiClient),
  };
}
