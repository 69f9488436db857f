import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { SkeletonCircle, SkeletonLine } from '@/components/Skeleton';

const WEEK_COUNT = 5;
const DAYS_PER_WEEK = 7;

export function CalendarSkeleton() {
  return (
    <>
      <Card padding="lg">
        <Column gap="xl">
          <Column align="center">
            <SkeletonLine width="40%" />
          </Column>
          {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
            <WeekSkeleton key={weekIndex} />
          ))}
        </Column>
      </Card>
      <Card>
        <Column gap="sm">
          <SkeletonLine width="30%" />
          <SkeletonLine width="55%" />
        </Column>
      </Card>
    </>
  );
}

function WeekSkeleton() {
  return (
    <Row justify="space-between">
      {Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => (
        <SkeletonCircle key={dayIndex} size={26} />
      ))}
    </Row>
  );
}
