import type { ServerFrame } from '@/api/generated';

type FrameOfType<Type> = Extract<ServerFrame, { type: Type }>;

const listeners = new Set<(frame: ServerFrame) => void>();

/**
 * Calls `handler` with each frame of one type, and returns the unsubscribe function. Frames are not
 * replayed, so a feature that caches live data also subscribes to `ready` and refetches.
 */
export function subscribeToFrame<Type extends ServerFrame['type']>(
  type: Type,
  handler: (frame: FrameOfType<Type>) => unknown,
): () => void {
  function handleFrame(frame: ServerFrame) {
    if (frame.type === type) handler(frame as FrameOfType<Type>);
  }
  listeners.add(handleFrame);
  return () => void listeners.delete(handleFrame);
}

export function dispatchFrame(frame: ServerFrame): void {
  listeners.forEach((listener) => listener(frame));
}
