import { useState, type PointerEvent } from 'react';

import type { Vector } from './viewport';

const TAP_TOLERANCE_PIXELS = 4;
const NO_OFFSET: Vector = { x: 0, y: 0 };

type DragCallbacks = {
  /** Receives the position within the element. */
  onTap?: (position: Vector) => void;
  onDrop: (offset: Vector) => void;
};

/** Returns an element's pointer handlers, and the offset of the drag in progress. */
export function useDrag({ onTap, onDrop }: DragCallbacks) {
  const [start, setStart] = useState<Vector>();
  const [offset, setOffset] = useState(NO_OFFSET);

  const handlers = {
    onPointerDown(event: PointerEvent) {
      event.currentTarget.setPointerCapture(event.pointerId);
      setStart({ x: event.clientX, y: event.clientY });
    },
    onPointerMove(event: PointerEvent) {
      if (start) setOffset(getOffset(event, start));
    },
    onPointerUp(event: PointerEvent) {
      if (!start) return;
      const finalOffset = getOffset(event, start);
      if (Math.hypot(finalOffset.x, finalOffset.y) > TAP_TOLERANCE_PIXELS) onDrop(finalOffset);
      else onTap?.(getOffset(event, event.currentTarget.getBoundingClientRect()));
      setStart(undefined);
      setOffset(NO_OFFSET);
    },
  };
  return { offset, handlers };
}

function getOffset(event: PointerEvent, origin: Vector): Vector {
  return { x: event.clientX - origin.x, y: event.clientY - origin.y };
}
