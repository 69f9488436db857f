import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatCalendarDate } from '@/lib/format';
import { createStyles } from '@/theme';

import { type EventPost, splitLocalDateTime } from './event-time';

/** Decorative: show the event's time beside it. */
export function DateTile({ event }: { event: EventPost }) {
  const styles = useStyles();
  const { date } = splitLocalDateTime(event.eventStartLocal);
  return (
    <View aria-hidden style={styles.tile}>
      <AppText variant="overline" maxScale={1} numberOfLines={1} style={styles.month}>
        {formatCalendarDate(date, { month: 'short' })}
      </AppText>
      <AppText variant="section" maxScale={1} numberOfLines={1} style={styles.day}>
        {formatCalendarDate(date, { day: 'numeric' })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText, radii, spacing, tints }) => ({
  tile: {
    display: isLargeText ? 'none' : 'flex',
    width: 52,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    backgroundColor: tints.sand.fill,
  },
  month: { color: tints.sand.text },
  day: { marginVertical: -spacing.xxs },
}));
