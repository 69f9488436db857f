import type { ErrorCode, MessageAckFrame, ServerFrame } from '@/api/generated';
import type { Outbox, OutboxEntry } from '@/stores/outbox/outbox';

import type { SocketClient } from './socket-client';

const ACK_TIMEOUT_MS = 10_000;
const RESEND_DELAY_MS = 3_000;

/** The attempts that a message gets after each error. Any other error fails it at once. */
const maxAttemptCounts: Partial<Record<ErrorCode, number>> = {
  rate_limited: Infinity,
  service_unavailable: Infinity,
  internal_error: 5,
};

interface OutboxSenderOptions {
  outbox: Outbox;
  client: Pick<SocketClient, 'sendFrame' | 'reconnect'>;
  /** Called before the entry leaves the outbox. */
  onAck(entry: OutboxEntry, ack: MessageAckFrame): void;
  onStorageError(error: unknown): void;
}

/**
 * Sends the outbox's pending entries one at a time, which keeps their order. An entry leaves the outbox
 * only after its ack, and the server ignores a repeated `clientId`, so each is delivered exactly once.
 */
export class OutboxSender {
  private current?: OutboxEntry;
  private errorCount = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly unsubscribe: () => void;

  constructor(private readonly options: OutboxSenderOptions) {
    this.unsubscribe = options.outbox.store.subscribe(() => this.selectNextEntry());
    this.selectNextEntry();
  }

  stop(): void {
    this.unsubscribe();
    clearTimeout(this.timer);
  }

  handleFrame(frame: ServerFrame): void {
    const { current, options } = this;
    if (!current) return;

    if (frame.type === 'ready') {
      this.sendCurrentEntry();
    } else if (frame.type === 'message:ack' && frame.clientId === current.clientId) {
      options.onAck(current, frame);
      options.outbox.removeEntry(current.clientId).catch(options.onStorageError);
    } else if (frame.type === 'error' && frame.clientId === current.clientId) {
      this.handleError(current, frame.error.code);
    }
  }

  private handleError(entry: OutboxEntry, errorCode: ErrorCode): void {
    this.errorCount += 1;
    if (this.errorCount < (maxAttemptCounts[errorCode] ?? 1)) {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => this.sendCurrentEntry(), RESEND_DELAY_MS);
    } else {
      this.options.outbox.failEntry(entry.clientId, errorCode).catch(this.options.onStorageError);
    }
  }

  private selectNextEntry(): void {
    const pendingEntries = this.options.outbox.store.getState().entries.filter((entry) => !entry.errorCode);
    if (pendingEntries.some((entry) => entry.clientId === this.current?.clientId)) return;
    this.current = pendingEntries[0];
    this.errorCount = 0;
    this.sendCurrentEntry();
  }

  private sendCurrentEntry(): void {
    clearTimeout(this.timer);
    if (!this.current) return;
    const { client } = this.options;
    const { threadId, text, clientId } = this.current;
    if (client.sendFrame({ type: 'message:send', threadId, text, clientId })) {
      this.timer = setTimeout(() => client.reconnect(), ACK_TIMEOUT_MS);
    }
  }
}
