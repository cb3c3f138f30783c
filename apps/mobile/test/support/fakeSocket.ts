/** Returns a WebSocket stand-in whose connections a test opens, feeds and closes as the server would. */
export function createFakeSockets() {
  const connections: FakeSocket[] = [];

  class FakeSocket extends EventTarget {
    static CONNECTING = 0;
    static OPEN = 1;
    static CLOSED = 3;
    readyState = FakeSocket.CONNECTING;
    sentMessages: unknown[] = [];

    constructor(
      readonly url: string,
      readonly protocols: string[],
    ) {
      super();
      connections.push(this);
    }

    send(data: string) {
      this.sentMessages.push(JSON.parse(data));
    }

    close(code = 1000) {
      this.readyState = FakeSocket.CLOSED;
      this.dispatchEvent(Object.assign(new Event('close'), { code, reason: '' }));
    }

    acceptConnection() {
      this.readyState = FakeSocket.OPEN;
      this.dispatchEvent(new Event('open'));
    }

    deliverMessage(message: unknown) {
      this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(message) }));
    }
  }

  return {
    WebSocket: FakeSocket,
    listConnections: (path: string) => connections.filter(({ url }) => url.endsWith(path)),
  };
}
