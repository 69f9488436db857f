import { create } from 'zustand';

import type { Place, StayDates } from '@/api/generated';

import { registerSessionCleanup } from './session';

export type ExploreFilters = { place?: Place; dates?: StayDates; guests: number };

const defaultFilters: ExploreFilters = { guests: 1 };

export const useExploreFilters = create(() => defaultFilters);

/** Starts a new search: each filter that `filters` omits returns to its default. */
export function setExploreFilters(filters: Partial<ExploreFilters>) {
  useExploreFilters.setState({ ...defaultFilters, ...filters }, true);
}

export function updateExploreFilters(changes: Partial<ExploreFilters>) {
  useExploreFilters.setState(changes);
}

export function buildFilterQuery({ place, dates, guests }: ExploreFilters) {
  return { placeId: place?.id, ...dates, guests };
}

registerSessionCleanup(() => setExploreFilters({}));
