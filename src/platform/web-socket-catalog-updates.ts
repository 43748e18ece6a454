import type { CatalogMeta } from '../api/generated/types.gen';
import { zCatalogMeta } from '../api/generated/zod.gen';
import { logError } from '../logging/logger';
import type { CatalogUpdates } from '../services/catalog-updates';

const INITIAL_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 120_000;

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const upperBoundMs = Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return upperBoundMs * (0.5 + Math.random() / 2);
}

export function createWebSocketCatalogUpdates(apiBaseUrl: string): CatalogUpdates {
  const url = `${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/catalog/updates`;

  function subscribe(listener: (meta: CatalogMeta) => void): () => void {
    let socket: WebSocket;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    function openSocket(): void {
      socket = new WebSocket(url);
      socket.onmessage = event => {
        try {
          listener(zCatalogMeta.parse(JSON.parse(event.data)));
          // Not reset on open: a server at its connection limit accepts, then closes.
          failureCount = 0;
        } catch (error) {
          logError(error);
        }
      };
      socket.onclose = () => {
        reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
        failureCount += 1;
      };
    }

    openSocket();
    return () => {
      clearTimeout(reconnectTimer);
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  }

  return { subscribe };
}
