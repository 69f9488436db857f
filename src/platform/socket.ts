export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Also reports a failure to connect. */
  onClose(code: number): void;
}

export interface SocketConnection {
  send(data: string): void;
  /** No handler is called afterwards. */
  close(): void;
}

export interface SocketAdapter {
  openSocket(url: string, handlers: SocketHandlers): SocketConnection;
}
