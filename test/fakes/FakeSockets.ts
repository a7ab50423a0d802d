import type { OpenSocket, SocketListener } from '../../src/services/types';

export interface FakeSocket extends SocketListener {
  url: string;
  sentMessages: string[];
  isClosed: boolean;
}

/** Sockets that stay in the connecting state until a test calls their listener. */
export class FakeSockets {
  readonly opened: FakeSocket[] = [];

  readonly openSocket: OpenSocket = (url, listener) => {
    const socket: FakeSocket = {
      ...listener,
      url,
      sentMessages: [],
      isClosed: false,
    };
    this.opened.push(socket);
    return {
      send: text => socket.sentMessages.push(text),
      close() {
        socket.isClosed = true;
      },
    };
  };
}
