import type { SocketAdapter } from '../socket';

export const socket: SocketAdapter = {
  openSocket(url, handlers) {
    const webSocket = new WebSocket(url);
    webSocket.onopen = () => handlers.onOpen();
    webSocket.onmessage = (event) => handlers.onMessage(event.data);
    webSocket.onclose = (event) => handlers.onClose(event.code);
    return {
      send: (data) => webSocket.send(data),
      close() {
        webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
        webSocket.close();
      },
    };
  },
};
