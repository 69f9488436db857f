import { SkeletonBlock } from '@/components/Skeleton';

export function CalendarSkeleton() {
  return (
    <>
      <SkeletonBlock height={310} radius="card" />
      <SkeletonBlock height={72} radius="card" />
    </>
  );
}
