import type { MemberProfile } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';

// Three columns share the width, so their text grows less than the content's.
const MAX_FONT_SCALE = 1.5;

function Stat({ value, label }: { value: string | number; label: string }) {
  return (
    <Column accessible fill>
      <AppText variant="section" align="center" maxScale={MAX_FONT_SCALE}>
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center" maxScale={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Column>
  );
}

export function ProfileStats({ profile }: { profile: MemberProfile }) {
  const { staysHosted, rating, createdAt } = profile;
  return (
    <Card padding="md">
      <Row align="flex-start" gap="sm">
        <Stat value={staysHosted} label={staysHosted === 1 ? 'stay hosted' : 'stays hosted'} />
        <Stat value={rating?.mean.toFixed(1) ?? 'New'} label={rating ? 'rating' : 'no rating yet'} />
        <Stat value={new Date(createdAt).getFullYear()} label="member since" />
      </Row>
    </Card>
  );
}
