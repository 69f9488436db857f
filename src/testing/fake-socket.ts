import type { ClientFrame, ServerFrame } from '@/api/generated';
import type { SocketAdapter, SocketConnection, SocketHandlers } from '@/platform/socket';

/** A socket whose server side the test plays. It holds the latest connection. */
export class FakeSocket implements SocketAdapter {
  connectionCount = 0;
  /** What the client has sent on the latest connection. */
  sentFrames: ClientFrame[] = [];
  private handlers?: SocketHandlers;

  get isOpen(): boolean {
    return this.handlers !== undefined;
  }

  openSocket(_url: string, handlers: SocketHandlers): SocketConnection {
    this.connectionCount += 1;
    this.sentFrames = [];
    this.handlers = handlers;
    return {
      send: (data) => this.sentFrames.push(JSON.parse(data)),
      close: () => (this.handlers = undefined),
    };
  }

  acceptConnection(): void {
    this.handlers?.onOpen();
    this.emitFrame({ type: 'ready' });
  }

  emitFrame(frame: ServerFrame): void {
    this.handlers?.onMessage(JSON.stringify(frame));
  }

  closeConnection(code = 1006): void {
    this.handlers?.onClose(code);
  }

  listSentMessages() {
    return this.sentFrames.filter((frame) => frame.type === 'message:send');
  }
}
