import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthWeeks } from '@/lib/calendar-date';
import { getFirstWeekday } from '@/lib/format';

type MonthGridProps = { month: string; renderDay: (date: string) => ReactNode };

export function MonthGrid({ month, renderDay }: MonthGridProps) {
  return (
    <View>
      {getMonthWeeks(month, getFirstWeekday()).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={date ?? dayIndex} style={styles.day}>
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row' }, day: { flex: 1 } });
