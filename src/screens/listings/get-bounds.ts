import type { z } from 'zod';

/** Returns the limits that a generated schema declares, as the props of a `Stepper`. */
export function getBounds({ minValue, maxValue }: z.ZodNumber) {
  return { min: minValue ?? -Infinity, max: maxValue ?? Infinity };
}
