import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { SkeletonBlock, SkeletonCircle, SkeletonLine } from '@/components/Skeleton';
import { useStackNavigation } from '@/navigation/stack';

import { ReportCard } from './ReportCard';
import { useReportGroups } from './use-report-groups';

const skeleton = [0, 1].map((index) => (
  <Card key={index}>
    <Column gap="md">
      <Row gap="md">
        <SkeletonCircle size={44} />
        <Column fill gap="sm">
          <SkeletonLine width="50%" />
          <SkeletonLine width="70%" />
        </Column>
      </Row>
      <SkeletonBlock height={96} />
      <SkeletonLine width="60%" />
      <SkeletonBlock height={44} radius="pill" />
    </Column>
  </Card>
));

export function ReportList() {
  const { navigate } = useStackNavigation();
  const groups = useReportGroups();

  return (
    <PagedList
      query={groups}
      skeleton={skeleton}
      renderItem={({ item }) => <ReportCard key={item.id} group={item} />}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          tone="success"
          title="No open reports"
          message="When a member reports something, a copy of it appears here."
          secondaryAction={{ label: 'See past decisions', onPress: () => navigate('AuditLog') }}
        />
      }
    />
  );
}
