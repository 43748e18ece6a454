import type { CatalogMeta } from '../../src/api/generated/types.gen';
import { createWebSocketCatalogUpdates } from '../../src/platform/web-socket-catalog-updates';
import { FakeWebSocket, installFakeWebSocket } from '../fakes/FakeWebSocket';

const META: CatalogMeta = {
  catalogId: 'catalog-1',
  version: 2,
  songCount: 5,
  brands: ['TJ'],
  hasLyrics: false,
};

async function subscribeToUpdates() {
  const listener = jest.fn();
  const unsubscribe = createWebSocketCatalogUpdates('https://api.test').subscribe(listener);
  await jest.advanceTimersToNextTimerAsync();
  return { listener, unsubscribe };
}

function emitSocketEvent(type: 'open' | 'message' | 'close', data?: string): void {
  FakeWebSocket.instances.at(-1)?.dispatchEvent(Object.assign(new Event(type), { data }));
}

/** Opens the socket, closes it after `uptimeMs`, and returns the time until the next attempt. */
async function measureReconnectionDelayMs(uptimeMs = 0): Promise<number> {
  emitSocketEvent('open');
  await jest.advanceTimersByTimeAsync(uptimeMs);
  const closedAtMs = Date.now();
  emitSocketEvent('close');
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  installFakeWebSocket();
});

describe('createWebSocketCatalogUpdates', () => {
  it('uses TLS when the API does', async () => {
    await subscribeToUpdates();

    expect(FakeWebSocket.instances[0]?.url).toBe('wss://api.test/catalog/updates');
  });

  it('delivers an announced catalog', async () => {
    const { listener } = await subscribeToUpdates();

    emitSocketEvent('message', JSON.stringify(META));

    expect(listener).toHaveBeenCalledWith(META);
  });

  it.each(['not JSON', '{"version":"2"}'])('ignores the invalid message %s', async message => {
    const { listener } = await subscribeToUpdates();

    emitSocketEvent('message', message);

    expect(listener).not.toHaveBeenCalled();
  });

  it('slows down to two minutes while a full server accepts, then closes', async () => {
    await subscribeToUpdates();
    for (let attemptCount = 0; attemptCount < 8; attemptCount++) {
      await measureReconnectionDelayMs();
    }

    expect(await measureReconnectionDelayMs()).toBe(120_000);
  });

  it('resets the reconnection delay after a stable connection', async () => {
    await subscribeToUpdates();
    const firstDelayMs = await measureReconnectionDelayMs();

    expect(await measureReconnectionDelayMs(60_000)).toBe(firstDelayMs);
  });

  it('closes the socket when unsubscribed', async () => {
    const { unsubscribe } = await subscribeToUpdates();

    unsubscribe();

    expect(FakeWebSocket.instances[0]?.close).toHaveBeenCalled();
  });

  it('does not reconnect after it is unsubscribed', async () => {
    const { unsubscribe } = await subscribeToUpdates();

    unsubscribe();
    emitSocketEvent('close');
    await jest.runAllTimersAsync();

    expect(FakeWebSocket.instances).toHaveLength(1);
  });

  it('cancels a pending reconnection when unsubscribed', async () => {
    const { unsubscribe } = await subscribeToUpdates();
    emitSocketEvent('close');

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(FakeWebSocket.instances).toHaveLength(1);
  });
});
