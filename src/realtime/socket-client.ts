import type { ClientFrame, ServerFrame } from '@/api/generated';
import type { SocketAdapter, SocketConnection } from '@/platform/socket';

const RESPONSE_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 25_000;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The session was revoked, or the member is not approved. */
const ACCESS_DENIED_CLOSE_CODES = [4401, 4403];

interface SocketClientOptions {
  adapter: SocketAdapter;
  url: string;
  token: string;
  /** A `ready` frame starts each connection. Events from before it were missed. */
  onFrame(frame: ServerFrame): void;
  onAccessDenied(): void;
}

/** Keeps one authenticated socket open between `connect` and `disconnect`. */
export class SocketClient {
  private connection?: SocketConnection;
  private isReady = false;
  private failureCount = 0;
  /** The one pending step: a reconnection, a heartbeat or a response timeout. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SocketClientOptions) {}

  connect(): void {
    const { adapter, url, token } = this.options;
    this.scheduleStep(() => this.reconnect(), RESPONSE_TIMEOUT_MS);
    this.connection = adapter.openSocket(url, {
      onOpen: () => this.writeFrame({ type: 'authenticate', token }),
      onMessage: (data) => this.handleFrame(JSON.parse(data)),
      onClose: (code) => this.handleClose(code),
    });
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.connection?.close();
    this.connection = undefined;
    this.isReady = false;
  }

  /** Drops the connection and opens another after a delay that doubles with each failure. */
  reconnect(): void {
    this.disconnect();
    const delay = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    // The jitter keeps the clients of a restarted server from returning together.
    this.scheduleStep(() => this.connect(), delay * (0.25 + 0.75 * Math.random()));
  }

  /** Skips a reconnection delay, or tests an open socket, which can outlive its network. */
  checkConnection(): void {
    if (!this.connection) this.connect();
    else if (this.isReady) this.sendHeartbeat();
  }

  /** Returns false, and sends nothing, unless the socket is ready. */
  sendFrame(frame: ClientFrame): boolean {
    if (this.isReady) this.writeFrame(frame);
    return this.isReady;
  }

  private writeFrame(frame: ClientFrame): void {
    this.connection?.send(JSON.stringify(frame));
  }

  private sendHeartbeat(): void {
    this.scheduleStep(() => this.reconnect(), RESPONSE_TIMEOUT_MS);
    this.writeFrame({ type: 'ping' });
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      this.isReady = true;
      this.failureCount = 0;
    }
    this.scheduleStep(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    this.options.onFrame(frame);
  }

  private handleClose(code: number): void {
    this.reconnect();
    if (ACCESS_DENIED_CLOSE_CODES.includes(code)) this.options.onAccessDenied();
  }

  private scheduleStep(step: () => void, delay: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delay);
  }
}
