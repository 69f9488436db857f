import { Column } from '@/components/Layout';
import { SkeletonBlock } from '@/components/Skeleton';

const bubbles = [
  { align: 'flex-start', width: '66%', height: 44 },
  { align: 'flex-end', width: '74%', height: 66 },
  { align: 'flex-start', width: '78%', height: 88 },
  { align: 'flex-end', width: '52%', height: 44 },
  { align: 'flex-start', width: '44%', height: 44 },
] as const;

export function ChatSkeleton() {
  return bubbles.map(({ align, ...size }) => (
    <Column key={size.width} align={align}>
      <SkeletonBlock radius="card" {...size} />
    </Column>
  ));
}
