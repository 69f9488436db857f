import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { getMonthStart, getToday } from '@/lib/calendar-date';
import { formatCount, formatDate } from '@/lib/format';
import { playSelectionHaptic } from '@/lib/haptics';
import { selectDate, type DateSelection, type SelectionRules } from '@/lib/range-selection';
import { createStyles } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { FieldError } from '../form/Field';
import { Column } from '../Layout';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { CalendarLegend } from './CalendarLegend';
import type { MarkedRange } from './marks';
import { MonthGrid } from './MonthGrid';

/** On a narrower screen, the calendar covers the gutters so that each day stays a full touch target. */
const MIN_WIDTH_WITH_GUTTERS = 360;

type RangeCalendarProps = SelectionRules & {
  value?: DateSelection;
  /** Omit for a read-only calendar. */
  onChange?: (selection: DateSelection) => void;
  /** A host's open, blocked and booked nights. They colour the days and do not restrict the selection. */
  markedRanges?: readonly MarkedRange[];
  error?: string;
};

function describeNextStep({ start, end }: DateSelection, { mode, maxNights }: SelectionRules) {
  if (!start || end || mode === 'inclusive') return undefined;
  return maxNights
    ? `Now choose check-out, up to ${formatCount(maxNights, 'night')}.`
    : 'Now choose check-out.';
}

/** `minDate` defaults to the device's today. Pass the listing's own where one applies. */
export function RangeCalendar({
  value: selection = {},
  onChange,
  markedRanges,
  error,
  minDate = getToday(),
  ...otherRules
}: RangeCalendarProps) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_WITH_GUTTERS;
  const rules = { ...otherRules, minDate };
  const [chosenMonth, setChosenMonth] = useState<string>();
  const [rejectedDate, setRejectedDate] = useState<string>();

  const firstNight = rules.availableNights?.find((range) => range.end >= minDate)?.start ?? minDate;
  const month =
    chosenMonth ?? getMonthStart(selection.start || (firstNight > minDate ? firstNight : minDate));
  const hint = rejectedDate
    ? `${formatDate(rejectedDate)} is for check-out only.`
    : describeNextStep(selection, rules);
  useAnnouncement(hint);

  function handleDayPress(date: string) {
    const nextSelection = selectDate(selection, date, rules);
    const isRejected = nextSelection === selection;
    setChosenMonth(month);
    setRejectedDate(isRejected ? date : undefined);
    if (isRejected) return;
    playSelectionHaptic();
    onChange?.(nextSelection);
  }

  return (
    <Column gap="sm">
      <Card
        padding="none"
        style={[styles.card, isNarrow && styles.fullWidth, Boolean(error) && styles.invalid]}
      >
        <CalendarHeader
          month={month}
          minDate={minDate}
          maxDate={rules.maxDate}
          onMonthChange={setChosenMonth}
        />
        <MonthGrid
          month={month}
          renderDay={(date) => (
            <CalendarDay
              date={date}
              selection={selection}
              rules={rules}
              markedRanges={markedRanges}
              onPress={onChange && handleDayPress}
            />
          )}
        />
        {markedRanges && <CalendarLegend />}
        {hint && (
          <AppText variant="secondary" color="textMuted" align="center">
            {hint}
          </AppText>
        )}
      </Card>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { paddingHorizontal: spacing.sm, paddingTop: spacing.xxs, paddingBottom: 10 },
  fullWidth: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  invalid: { borderColor: colors.errorText },
}));
