import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { getFirstWeekday } from '@/lib/format';

import { CalendarDay } from './CalendarDay';

// The library reads its theme once, so nothing here may depend on the palette.
const gridTheme = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function EmptyHeader() {
  return null;
}

export function MonthGrid({ month }: { month: string }) {
  return (
    <Calendar
      initialDate={month}
      firstDay={getFirstWeekday()}
      hideExtraDays
      customHeader={EmptyHeader}
      dayComponent={CalendarDay}
      theme={gridTheme}
      style={styles.grid}
    />
  );
}

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
