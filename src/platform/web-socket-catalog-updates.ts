import ReconnectingWebSocket from 'reconnecting-websocket';

import { zCatalogMeta } from '../api/generated/zod.gen';
import { logError } from '../logging/logger';
import type { CatalogUpdates } from '../services/catalog-updates';

// The first delay is the library's default, random from 1 to 5 s, which spreads the reconnections
// after a server restart. The delay resets only after a connection has lasted 5 s.
const RECONNECTION_OPTIONS = {
  connectionTimeout: 15_000,
  reconnectionDelayGrowFactor: 2,
  maxReconnectionDelay: 120_000,
};

export function createWebSocketCatalogUpdates(apiBaseUrl: string): CatalogUpdates {
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/catalog/updates`;
  return {
    subscribe(listener) {
      const socket = new ReconnectingWebSocket(url, undefined, RECONNECTION_OPTIONS);
      socket.onmessage = event => {
        try {
          listener(zCatalogMeta.parse(JSON.parse(event.data)));
        } catch (error) {
          logError(error);
        }
      };
      return () => {
        socket.onmessage = null;
        socket.close();
      };
    },
  };
}
