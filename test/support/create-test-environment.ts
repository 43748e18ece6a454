import { createApiAdProvider } from '../../src/ads/api-ad-provider';
import type { BrowseList, Song } from '../../src/api/generated/types.gen';
import type { Services } from '../../src/services/services';
import { createVideoSearch } from '../../src/videos/create-video-search';
import { addFakeAccountRoutes } from '../fakes/fake-account-routes';
import { addFakeAdRoutes } from '../fakes/fake-ad-routes';
import { createFakeApi } from '../fakes/fake-api';
import { createFakeBillingClient } from '../fakes/fake-billing-client';
import { addFakeCatalogRoutes } from '../fakes/fake-catalog-routes';
import { createFakeCatalogUpdates } from '../fakes/fake-catalog-updates';
import { createFakeClipboard } from '../fakes/fake-clipboard';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';
import { createFakeMicrophonePermission } from '../fakes/fake-microphone-permission';
import { createFakeNetworkMonitor } from '../fakes/fake-network-monitor';
import { addFakePurchaseRoutes } from '../fakes/fake-purchase-routes';
import { createFakeSpeechRecognizer } from '../fakes/fake-speech-recognizer';
import { createFakeTokenStore } from '../fakes/fake-token-store';
import { addFakeVideoRoutes } from '../fakes/fake-video-routes';
import { FakeVideoPlayer } from '../fakes/FakeVideoPlayer';
import { SAMPLE_SONGS } from './sample-songs';

interface TestEnvironmentOptions {
  songs?: Song[];
  lists?: BrowseList[];
  lyricsBySongId?: Record<string, string>;
  pageSize?: number;
  deviceLocale?: string;
}

export type TestEnvironment = ReturnType<typeof createTestEnvironment>;

/** Builds one fake phone and the fake server that it talks to. */
export function createTestEnvironment({
  deviceLocale = 'en-US',
  ...catalogOptions
}: TestEnvironmentOptions = {}) {
  const api = createFakeApi();
  const accounts = addFakeAccountRoutes(api);
  const catalog = addFakeCatalogRoutes(api, { songs: SAMPLE_SONGS, ...catalogOptions });
  addFakeVideoRoutes(api, []);
  addFakeAdRoutes(api);
  addFakePurchaseRoutes(api);
  const services = {
    adProvider: createApiAdProvider(api.client),
    apiClient: api.client,
    billingClient: createFakeBillingClient(),
    catalogUpdates: createFakeCatalogUpdates(),
    clipboard: createFakeClipboard(),
    deviceLocale,
    keyValueStorage: createFakeKeyValueStorage(),
    microphonePermission: createFakeMicrophonePermission(),
    networkMonitor: createFakeNetworkMonitor(),
    shareSheet: { shareText: jest.fn(async (_text: string) => {}) },
    signedOutTokenStore: createFakeTokenStore(),
    speechRecognizer: createFakeSpeechRecognizer(),
    tokenStore: createFakeTokenStore(),
    VideoPlayer: FakeVideoPlayer,
    videoSearch: createVideoSearch(api.client),
  } satisfies Services;

  function setOnline(isOnline: boolean): void {
    api.setReachable(isOnline);
    services.networkMonitor.setOnline(isOnline);
  }

  return { accounts, api, catalog, services, setOnline };
}
