import { createApiClient } from '../../src/api/api-client';
import { createWebSocketCatalogUpdates } from '../../src/platform/web-socket-catalog-updates';
import type { Services } from '../../src/services/services';
import { languageSetting } from './device-settings';
import { fetchWhileOnline, previewNetworkMonitor } from './stand-ins/network';
import { previewMicrophonePermission, previewSpeechRecognizer } from './stand-ins/speech';
import { previewStorage } from './stand-ins/storage';

export function createPreviewServices(): Services {
  const apiUrl = `${location.origin}/api`;
  const apiClient = createApiClient({ baseUrl: apiUrl, fetch: fetchWhileOnline });
  return {
    apiClient,
    catalogUpdates: createWebSocketCatalogUpdates(apiUrl),
    deviceLocale: languageSetting.getValue(),
    keyValueStorage: previewStorage,
    microphonePermission: previewMicrophonePermission,
    networkMonitor: previewNetworkMonitor,
    speechRecognizer: previewSpeechRecognizer,
  };
}
