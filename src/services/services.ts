import type { ApiClient } from '../api/api-client';
import type { AdProvider } from './ad-provider';
import type { BillingClient } from './billing-client';
import type { CatalogUpdates } from './catalog-updates';
import type { Clipboard } from './clipboard';
import type { KeyValueStorage } from './key-value-storage';
import type { MicrophonePermission } from './microphone-permission';
import type { NetworkMonitor } from './network-monitor';
import type { ShareSheet } from './share-sheet';
import type { SpeechRecognizer } from './speech-recognizer';
import type { TokenStore } from './token-store';
import type { VideoPlayer } from './video-player';
import type { VideoSearch } from './video-search';

/** Everything that the app needs from its environment. An entry point builds it once. */
export interface Services {
  adProvider: AdProvider;
  apiClient: ApiClient;
  billingClient: BillingClient;
  catalogUpdates: CatalogUpdates;
  clipboard: Clipboard;
  /** A BCP 47 tag such as `ko-KR`. */
  deviceLocale: string;
  keyValueStorage: KeyValueStorage;
  microphonePermission: MicrophonePermission;
  networkMonitor: NetworkMonitor;
  shareSheet: ShareSheet;
  /** Holds the tokens of ended sessions until the server has revoked them. */
  signedOutTokenStore: TokenStore;
  speechRecognizer: SpeechRecognizer;
  tokenStore: TokenStore;
  VideoPlayer: VideoPlayer;
  videoSearch: VideoSearch;
}
