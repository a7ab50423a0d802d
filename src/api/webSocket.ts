import type { OpenSocket } from '../services/types';

export const openWebSocket: OpenSocket = (url, listener) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = event => listener.onMessage(String(event.data));
  // An error is always followed by a close event.
  socket.onclose = event => listener.onClose(event.code);
  return socket;
};
