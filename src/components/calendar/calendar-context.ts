import { createContext } from 'react';

import type { NightRange } from '@/api/generated';
import type { DateSelection, SelectionRules } from '@/lib/range-selection';

export type MarkedRange = NightRange & { kind: 'open' | 'blocked' };

type CalendarState = {
  selection: DateSelection;
  rules: SelectionRules;
  markedRanges?: readonly MarkedRange[];
  /** Absent from a read-only calendar. */
  onDayPress?: (date: string) => void;
};

/** Reaches the day cells directly, because the library memoizes them on its own props. */
export const CalendarContext = createContext<CalendarState>({ selection: {}, rules: {} });
