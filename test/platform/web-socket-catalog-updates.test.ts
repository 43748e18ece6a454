import type { CatalogMeta } from '../../src/api/generated/types.gen';
import { createWebSocketCatalogUpdates } from '../../src/platform/web-socket-catalog-updates';

const META: CatalogMeta = { catalogId: 'catalog-1', version: 2, songCount: 5, brands: ['TJ'] };

interface FakeSocket {
  url: string | URL;
  close: jest.Mock;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
}

function subscribeToUpdates() {
  const sockets: FakeSocket[] = [];
  globalThis.WebSocket = jest.fn(url => {
    const socket: FakeSocket = { url, close: jest.fn(() => socket.onclose?.()) };
    sockets.push(socket);
    return socket;
  }) as unknown as typeof WebSocket;
  const listener = jest.fn();
  const unsubscribe = createWebSocketCatalogUpdates('https://api.test').subscribe(listener);

  function sendMessage(data: string): void {
    sockets.at(-1)?.onmessage?.({ data });
  }

  function measureReconnectDelayMs(): number {
    const closedAtMs = Date.now();
    sockets.at(-1)?.onclose?.();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  }

  return { sockets, listener, unsubscribe, sendMessage, measureReconnectDelayMs };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

describe('createWebSocketCatalogUpdates', () => {
  it('uses TLS when the API does', () => {
    expect(subscribeToUpdates().sockets[0]?.url).toBe('wss://api.test/catalog/updates');
  });

  it('delivers an announced catalog', () => {
    const { listener, sendMessage } = subscribeToUpdates();

    sendMessage(JSON.stringify(META));

    expect(listener).toHaveBeenCalledWith(META);
  });

  it.each(['not JSON', '{"version":"2"}'])('ignores the invalid message %s', message => {
    const { listener, sendMessage } = subscribeToUpdates();

    sendMessage(message);

    expect(listener).not.toHaveBeenCalled();
  });

  it('doubles the reconnection delay up to a limit', () => {
    const { measureReconnectDelayMs } = subscribeToUpdates();

    const delaysMs = Array.from({ length: 8 }, measureReconnectDelayMs);

    expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 32_000, 60_000, 60_000]);
  });

  it('resets the reconnection delay after a message', () => {
    const { measureReconnectDelayMs, sendMessage } = subscribeToUpdates();
    measureReconnectDelayMs();

    sendMessage(JSON.stringify(META));

    expect(measureReconnectDelayMs()).toBe(1_000);
  });

  it('closes the socket without reconnecting when unsubscribed', () => {
    const { sockets, unsubscribe } = subscribeToUpdates();

    unsubscribe();
    jest.runAllTimers();

    expect(sockets).toHaveLength(1);
    expect(sockets[0]?.close).toHaveBeenCalled();
  });

  it('cancels a pending reconnection when unsubscribed', () => {
    const { sockets, unsubscribe } = subscribeToUpdates();
    sockets[0]?.onclose?.();

    unsubscribe();
    jest.runAllTimers();

    expect(sockets).toHaveLength(1);
  });
});
