import { createStore } from 'zustand';

import type { ErrorCode, MessageSendFrame } from '@/api/generated';

const STORAGE_KEY = 'porchlight.outbox';

export type OutboxEntry = Omit<MessageSendFrame, 'type'> & {
  createdAt: string;
  /** Set once the server has refused the message. It is not sent again until it is retried. */
  errorCode?: ErrorCode;
};

export interface OutboxStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** The unsent messages, oldest first. `store` changes only after the change is in storage. */
export class Outbox {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: OutboxStorage) {}

  restoreEntries(): Promise<void> {
    return this.updateEntries((entries) => entries);
  }

  addEntry(entry: OutboxEntry): Promise<void> {
    return this.updateEntries((entries) => [...entries, entry]);
  }

  removeEntry(clientId: string): Promise<void> {
    return this.updateEntries((entries) => entries.filter((entry) => entry.clientId !== clientId));
  }

  failEntry(clientId: string, errorCode: ErrorCode): Promise<void> {
    return this.setErrorCode(clientId, errorCode);
  }

  retryEntry(clientId: string): Promise<void> {
    return this.setErrorCode(clientId, undefined);
  }

  clearEntries(): Promise<void> {
    return this.updateEntries(() => []);
  }

  private setErrorCode(clientId: string, errorCode: ErrorCode | undefined): Promise<void> {
    return this.updateEntries((entries) =>
      entries.map((entry) => (entry.clientId === clientId ? { ...entry, errorCode } : entry)),
    );
  }

  /** Applies updates in the order of their calls. One that fails changes nothing and stops no other. */
  private updateEntries(change: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    const update = this.lastUpdate.then(async () => {
      const entries = change(JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]'));
      await this.storage.setItem(STORAGE_KEY, JSON.stringify(entries));
      this.store.setState({ entries });
    });
    this.lastUpdate = Promise.allSettled([update]);
    return update;
  }
}
