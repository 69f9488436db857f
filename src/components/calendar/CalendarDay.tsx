import { use } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { formatDate } from '@/lib/format';
import { canEndRange, getDayAvailability, getRangePosition } from '@/lib/range-selection';
import { createStyles } from '@/theme';

import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { CalendarContext } from './calendar-context';
import { findMark, getMarkColors } from './marks';

const appearanceByStatus = {
  available: { color: 'text', description: undefined },
  checkOutOnly: { color: 'text', description: 'check-out only' },
  unavailable: { color: 'textDisabled', description: 'unavailable' },
  open: { color: 'successText', description: 'open' },
  blocked: { color: 'errorText', description: 'blocked' },
  booked: { color: 'text', description: 'booked' },
} as const;

export function CalendarDay({ date: dateData }: { date?: DateData }) {
  const { selection, rules, markedRanges = [], onDayPress } = use(CalendarContext);
  const styles = useStyles();
  if (!dateData) return null;

  const date = dateData.dateString;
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
      {dateData.day}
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
      {dateData.day}
    </AppText>
  );

  return onDayPress ? (
    <AppPressable disabled={isUnavailable} onPress={() => onDayPress(date)} {...cellProps}>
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
      alignSelf: 'stretch',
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
