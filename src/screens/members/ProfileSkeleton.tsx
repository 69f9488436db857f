import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { SkeletonBlock, SkeletonCircle, SkeletonLine, SkeletonRows } from '@/components/Skeleton';

import { PROFILE_AVATAR_SIZE } from './ProfileHero';

export function ProfileSkeleton({ includesHero }: { includesHero: boolean }) {
  return (
    <>
      {includesHero && (
        <Card padding="xl">
          <Column align="center" gap="md">
            <SkeletonCircle size={PROFILE_AVATAR_SIZE} />
            <SkeletonBlock width="50%" height={24} radius="pill" />
            <SkeletonLine width="65%" />
            <SkeletonLine width="95%" />
            <SkeletonLine width="80%" />
            <SkeletonBlock height={44} radius="pill" />
          </Column>
        </Card>
      )}
      <Card>
        <Row>
          {[0, 1, 2].map((index) => (
            <Column key={index} fill align="center" gap="sm">
              <SkeletonLine width="35%" />
              <SkeletonLine width="65%" />
            </Column>
          ))}
        </Row>
      </Card>
      <SkeletonLine width="35%" />
      <SkeletonRows count={2} lineCount={3} />
    </>
  );
}
