import type { NightRange } from '@/api/generated';
import { containsDate } from '@/lib/range-selection';
import type { Theme } from '@/theme';

/** In ascending order of precedence. */
export const markKinds = ['open', 'blocked', 'booked'] as const;

type MarkKind = (typeof markKinds)[number];

export type MarkedRange = NightRange & { kind: MarkKind };

export function findMark(markedRanges: readonly MarkedRange[], date: string) {
  return markKinds.findLast((kind) =>
    markedRanges.some((range) => range.kind === kind && containsDate(range, date)),
  );
}

export function getMarkColors({ tints }: Theme): Record<MarkKind, string> {
  return { open: tints.green.strongFill, blocked: tints.rose.fill, booked: tints.lilac.strongFill };
}
