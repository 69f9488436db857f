import type { AvailabilityRange } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { RowLabel } from '@/components/RowLabel';
import { addDays } from '@/lib/calendar-date';
import { formatDateRange, formatNights, joinDetails } from '@/lib/format';
import { useTheme } from '@/theme';

const appearances = {
  open: { label: 'Open', icon: 'checkmark', tone: 'green' },
  blocked: { label: 'Blocked', icon: 'ban', tone: 'rose' },
} as const;

type AvailabilityRangeRowProps = { range: AvailabilityRange; onRemove: () => void };

export function AvailabilityRangeRow({ range: { kind, start, end }, onRemove }: AvailabilityRangeRowProps) {
  const { spacing, isLargeText } = useTheme();
  const { label, icon, tone } = appearances[kind];
  const dates = formatDateRange(start, end);
  return (
    <Row gap="md" style={{ padding: spacing.sm, paddingLeft: spacing.md }}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <RowLabel label={dates} description={joinDetails(label, formatNights(start, addDays(end, 1)))} />
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={`Remove ${kind} nights ${dates}`}
        onPress={onRemove}
      />
    </Row>
  );
}
