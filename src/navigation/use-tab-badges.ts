import type { TabParams } from './params';

/** The count on each tab. Zero or no entry shows no badge. */
export function useTabBadges(): Partial<Record<keyof TabParams, number>> {
  return {};
}
