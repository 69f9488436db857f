import { createContext } from 'react';

import type { DateSelection, SelectionRules } from '@/lib/range-selection';

import type { MarkedRange } from './marks';

type CalendarState = {
  selection: DateSelection;
  rules: SelectionRules;
  markedRanges?: readonly MarkedRange[];
  /** Absent from a read-only calendar. */
  onDayPress?: (date: string) => void;
};

/** Reaches the day cells directly, because the library memoizes them on its own props. */
export const CalendarContext = createContext<CalendarState>({ selection: {}, rules: {} });
