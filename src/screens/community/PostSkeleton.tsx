import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { SkeletonBlock, SkeletonCircle, SkeletonLine } from '@/components/Skeleton';

export function PostSkeleton({ hasPhotos = false }: { hasPhotos?: boolean }) {
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <SkeletonCircle size={40} />
          <Column fill gap="sm">
            <SkeletonLine width="50%" />
            <SkeletonLine width="30%" />
          </Column>
        </Row>
        <SkeletonLine width="75%" />
        <SkeletonLine />
        {hasPhotos && <SkeletonBlock aspectRatio={5 / 3} />}
        <SkeletonLine width="35%" />
      </Column>
    </Card>
  );
}
