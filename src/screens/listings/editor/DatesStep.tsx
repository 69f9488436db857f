import { useState } from 'react';

import type { AvailabilityKind, AvailabilityRange, NightRange } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { RangeCalendar } from '@/components/calendar/RangeCalendar';
import { Chip } from '@/components/Chip';
import { Field, useFormField } from '@/components/form';
import { Column, Row } from '@/components/Layout';
import { MenuGroup } from '@/components/MenuGroup';
import { useAnnouncement } from '@/hooks/use-announcement';
import { addMonths, getToday } from '@/lib/calendar-date';
import { formatCount } from '@/lib/format';
import type { DateSelection } from '@/lib/range-selection';

import { addRange } from './availability-ranges';
import { AvailabilityRangeRow } from './AvailabilityRangeRow';
import type { StepProps } from './listing-values';

const PRESET_MONTH_COUNTS = [1, 3, 12];
const LAST_NIGHT_HINT = 'Now tap the last night, or the same one again.';

const kindOptions = [
  { value: 'open', label: 'Open', icon: 'checkmark' },
  { value: 'blocked', label: 'Block', icon: 'ban' },
] as const;

const firstNightHints: Record<AvailabilityKind, string> = {
  open: 'Tap the first and last night you can host.',
  blocked: 'Tap the first and last night you can’t host.',
};

export function DatesStep({ form, bookedNights = [] }: StepProps & { bookedNights?: NightRange[] }) {
  const { value: ranges, onChange: setRanges, error } = useFormField(form, 'availability');
  const [kind, setKind] = useState<AvailabilityKind>('open');
  const [firstNight, setFirstNight] = useState<string>();
  const today = getToday(form.getValues('location')?.place.timeZone);
  useAnnouncement(firstNight && LAST_NIGHT_HINT);

  function applyRange(range: AvailabilityRange) {
    setRanges(addRange(ranges, range));
    setFirstNight(undefined);
  }

  function selectNights({ start, end }: DateSelection) {
    if (start && end) applyRange({ kind, start, end });
    else setFirstNight(start);
  }

  return (
    <Column gap="md">
      <Row role="radiogroup" aria-label="What to do with the nights you select" wrap gap="sm">
        {kindOptions.map(({ value, ...option }) => (
          <Chip
            key={value}
            role="radio"
            {...option}
            selected={value === kind}
            onPress={() => setKind(value)}
          />
        ))}
      </Row>
      <AppText variant="secondary" color={firstNight ? 'accent' : 'textMuted'}>
        {firstNight ? LAST_NIGHT_HINT : firstNightHints[kind]}
      </AppText>
      <RangeCalendar
        mode="inclusive"
        minDate={today}
        value={{ start: firstNight }}
        onChange={selectNights}
        markedRanges={[...ranges, ...bookedNights.map((nights) => ({ ...nights, kind: 'booked' as const }))]}
        error={error}
      />
      {ranges.length === 0 ? (
        <Field label="Or open everything from today">
          <Row wrap gap="sm">
            {PRESET_MONTH_COUNTS.map((monthCount) => (
              <Chip
                key={monthCount}
                label={formatCount(monthCount, 'month')}
                onPress={() => applyRange({ kind: 'open', start: today, end: addMonths(today, monthCount) })}
              />
            ))}
          </Row>
        </Field>
      ) : (
        <MenuGroup footnote="Booked nights are held for their guest. Changing your dates never cancels a stay.">
          {ranges.map((range, index) => (
            <AvailabilityRangeRow
              key={index}
              range={{ ...range, start: range.start < today ? today : range.start }}
              onRemove={() => setRanges(ranges.filter((other) => other !== range))}
            />
          ))}
        </MenuGroup>
      )}
    </Column>
  );
}
