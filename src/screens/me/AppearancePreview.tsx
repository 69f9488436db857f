import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { MemberRow } from '@/components/MemberRow';
import { Tag } from '@/components/Tag';
import { useViewer } from '@/stores/session';

export function AppearancePreview() {
  const viewer = useViewer();
  return (
    <Card>
      <Column gap="md">
        <MemberRow member={viewer} subtitle="Preview" />
        <AppText>This is how homes, posts and messages will look. Choose what reads best.</AppText>
        <Row wrap gap="sm">
          <Tag icon="bed-outline" label="Private room" />
          <Tag icon="calendar" label="Event" tone="sand" />
          <Tag icon="airplane" label="Travel plan" tone="green" />
        </Row>
      </Column>
    </Card>
  );
}
