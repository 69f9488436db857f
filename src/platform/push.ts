import type { PushFrame } from '@/api/generated';

export type PushPayload = Omit<PushFrame, 'type'>;

/** The transport that brings pushes to this device. */
export interface PushGateway {
  /** Starts receiving the pushes that the server sends to `token`. */
  register(token: string): void;
  unregister(): void;
  /** Returns the unsubscribe function. */
  onReceive(handler: (payload: PushPayload) => void): () => void;
}

type Transport = (token: string, deliver: (payload: PushPayload) => void) => () => void;

/** Builds a gateway from `connect`, which starts a transport and returns the function that stops it. */
export function createPushGateway(connect: Transport): PushGateway {
  const handlers = new Set<(payload: PushPayload) => void>();
  let disconnect: (() => void) | undefined;

  return {
    register(token) {
      disconnect?.();
      disconnect = connect(token, (payload) => handlers.forEach((handler) => handler(payload)));
    },
    unregister() {
      disconnect?.();
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
