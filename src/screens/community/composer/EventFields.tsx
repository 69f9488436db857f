import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DateField, TimeField, useFormField } from '@/components/form';
import { Column, Row } from '@/components/Layout';
import { getToday } from '@/lib/calendar-date';
import { createStyles } from '@/theme';

import { PlaceField } from './PlaceField';
import type { PostForm } from './post-form';

export function EventFields({ form }: { form: PostForm }) {
  const styles = useStyles();
  const place = useWatch({ control: form.control, name: 'place' });
  const startDate = useFormField(form, 'startDate');
  const startTime = useFormField(form, 'startTime');
  const endDate = useFormField(form, 'endDate');
  const endTime = useFormField(form, 'endTime');

  return (
    <>
      <PlaceField form={form} label="City" />
      <Column gap="sm">
        <Row wrap gap="md" align="flex-start">
          <View style={styles.date}>
            <DateField label="Date" minDate={getToday()} {...startDate} />
          </View>
          <View style={styles.time}>
            <TimeField label="Start time" {...startTime} />
          </View>
          <View style={styles.date}>
            <DateField
              label="End date"
              placeholder="Same day"
              minDate={startDate.value || getToday()}
              onClear={() => endDate.onChange('')}
              {...endDate}
            />
          </View>
          <View style={styles.time}>
            <TimeField
              label="End time"
              placeholder="Optional"
              onClear={() => endTime.onChange('')}
              {...endTime}
            />
          </View>
        </Row>
        <AppText variant="secondary" color="textMuted">
          Use the local time in {place?.city ?? 'the event’s city'}.
        </AppText>
      </Column>
    </>
  );
}

// A date and a time share a line while both fit.
const useStyles = createStyles(({ fontScale }) => ({
  date: { flexGrow: 1, flexShrink: 1, flexBasis: 165 * fontScale },
  time: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * fontScale },
}));
