/** Returns a WebSocket class whose instances, listed in `sockets`, are operated by the test. */
export function createFakeWebSocketClass() {
  return class FakeWebSocket {
    static OPEN = 1;
    static CLOSED = 3;
    static sockets = [];

    readyState = 0;
    sentMessages = [];

    constructor(url) {
      this.url = url;
      FakeWebSocket.sockets.push(this);
    }

    send(text) {
      this.sentMessages.push(JSON.parse(text));
    }

    close() {
      this.readyState = FakeWebSocket.CLOSED;
      this.onclose?.();
    }

    accept() {
      this.readyState = FakeWebSocket.OPEN;
      this.onopen?.();
    }

    receive(message) {
      this.onmessage?.({ data: JSON.stringify(message) });
    }
  };
}
