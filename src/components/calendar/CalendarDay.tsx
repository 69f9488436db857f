import { View } from 'react-native';

import { getDayOfMonth } from '@/lib/calendar-date';
import { formatDate } from '@/lib/format';
import {
  canEndRange,
  type DateSelection,
  getDayAvailability,
  getRangePosition,
  type SelectionRules,
} from '@/lib/range-selection';
import { createStyles } from '@/theme';

import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { findMark, getMarkColors, type MarkedRange } from './marks';

const appearanceByStatus = {
  available: { color: 'text', description: undefined },
  checkOutOnly: { color: 'text', description: 'check-out only' },
  unavailable: { color: 'textDisabled', description: 'unavailable' },
  open: { color: 'successText', description: 'open' },
  blocked: { color: 'errorText', description: 'blocked' },
  booked: { color: 'text', description: 'booked' },
} as const;

type CalendarDayProps = {
  date: string;
  selection: DateSelection;
  rules: SelectionRules;
  markedRanges?: readonly MarkedRange[];
  /** Absent from a read-only calendar. */
  onPress?: (date: string) => void;
};

export function CalendarDay({ date, selection, rules, markedRanges = [], onPress }: CalendarDayProps) {
  const styles = useStyles();
  const availability = getDayAvailability(date, rules);
  const isUnavailable = availability === 'unavailable';
  const mark = isUnavailable ? undefined : findMark(markedRanges, date);
  const position = getRangePosition(selection, date);
  const { color, description } = appearanceByStatus[mark ?? availability];
  const pendingStart = selection.end ? undefined : selection.start;
  const isInvalidEnd = pendingStart ? date > pendingStart && !canEndRange(pendingStart, date, rules) : false;

  const cellProps = {
    testID: `day-${date}`,
    'aria-label': [formatDate(date, 'full'), description, position && 'selected'].filter(Boolean).join(', '),
    style: [styles.cell, position ? styles[position] : mark && styles[mark]],
  };
  const dayNumber = position ? (
    <AppText variant="label" maxScale={1.4} color={position === 'middle' ? 'text' : 'primaryText'}>
      {getDayOfMonth(date)}
    </AppText>
  ) : (
    <AppText
      variant="label"
      maxScale={1.4}
      color={isInvalidEnd ? 'textDisabled' : color}
      style={[
        (isUnavailable || isInvalidEnd) && styles.regularWeight,
        (isUnavailable || mark === 'blocked') && styles.struckThrough,
      ]}
    >
      {getDayOfMonth(date)}
    </AppText>
  );

  return onPress ? (
    <AppPressable disabled={isUnavailable} onPress={() => onPress(date)} {...cellProps}>
      {dayNumber}
    </AppPressable>
  ) : (
    <View accessible role="img" {...cellProps}>
      {dayNumber}
    </View>
  );
}

const useStyles = createStyles((theme) => {
  const { colors, radii, sizes } = theme;
  const markColors = getMarkColors(theme);
  const endRadius = sizes.touchTarget / 2;
  const marked = { borderWidth: 2, borderColor: colors.surface, borderRadius: radii.tile };
  return {
    // The strike-through marks an unavailable day, so the disabled opacity is overridden.
    cell: {
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      opacity: 1,
    },
    single: { backgroundColor: colors.primary, borderRadius: endRadius },
    start: {
      backgroundColor: colors.primary,
      borderTopStartRadius: endRadius,
      borderBottomStartRadius: endRadius,
    },
    middle: { backgroundColor: colors.selectedBackground },
    end: { backgroundColor: colors.primary, borderTopEndRadius: endRadius, borderBottomEndRadius: endRadius },
    open: { ...marked, backgroundColor: markColors.open },
    blocked: { ...marked, backgroundColor: markColors.blocked },
    booked: { ...marked, backgroundColor: markColors.booked, borderRadius: endRadius },
    regularWeight: { fontWeight: '400' },
    struckThrough: { textDecorationLine: 'line-through' },
  };
});
