import { Skeleton } from '../common/Skeleton';
import { SkeletonBlock } from '../common/SkeletonBlock';

export function ThreadSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-24 rounded-card" />
      <SkeletonBlock className="h-3 w-16 self-center rounded-full" />
      <SkeletonBlock className="h-20 w-4/5 self-end rounded-card" />
      <SkeletonBlock className="h-24 w-4/5 rounded-card" />
      <SkeletonBlock className="h-11 w-2/5 self-end rounded-card" />
    </Skeleton>
  );
}
