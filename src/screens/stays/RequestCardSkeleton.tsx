import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { SkeletonBlock, SkeletonLine } from '@/components/Skeleton';

export function RequestCardSkeleton() {
  return (
    <Card padding="md">
      <Row gap="md">
        <SkeletonBlock width={68} height={68} />
        <Column fill gap="sm">
          <SkeletonLine width="75%" />
          <SkeletonLine width="60%" />
          <SkeletonLine width="35%" />
        </Column>
      </Row>
    </Card>
  );
}
