/** Replaces React Native's `WebSocket`, which Node.js 20 lacks. It connects to nothing. */
export class FakeWebSocket extends EventTarget {
  static readonly CLOSING = 2;
  static instances: FakeWebSocket[] = [];

  readonly close = jest.fn();

  constructor(readonly url: string) {
    super();
    FakeWebSocket.instances.push(this);
  }
}

export function installFakeWebSocket(): void {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}
