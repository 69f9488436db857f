import { StyleSheet } from 'react-native';

import { addDays, addMonths } from '@/lib/calendar-date';
import { formatCalendarDate, formatMonth, getFirstWeekday } from '@/lib/format';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';

const REFERENCE_SUNDAY = '2023-01-01';

type CalendarHeaderProps = {
  /** The first day of the visible month. */
  month: string;
  minDate?: string;
  maxDate?: string;
  onMonthChange: (month: string) => void;
};

export function CalendarHeader({ month, minDate, maxDate, onMonthChange }: CalendarHeaderProps) {
  const nextMonth = addMonths(month, 1);
  const weekdays = Array.from({ length: 7 }, (_, index) =>
    addDays(REFERENCE_SUNDAY, getFirstWeekday() + index),
  );
  return (
    <>
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          disabled={minDate !== undefined && month <= minDate}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <AppText role="heading" variant="row" align="center" maxScale={1.3} style={styles.fill}>
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          disabled={maxDate !== undefined && nextMonth > maxDate}
          onPress={() => onMonthChange(nextMonth)}
        />
      </Row>
      <Row aria-hidden style={styles.weekdays}>
        {weekdays.map((date) => (
          <AppText
            key={date}
            variant="captionBold"
            color="textMuted"
            align="center"
            maxScale={1.4}
            style={styles.fill}
          >
            {formatCalendarDate(date, { weekday: 'narrow' })}
          </AppText>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, weekdays: { minHeight: 22 } });
