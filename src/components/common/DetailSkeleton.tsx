import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

const CARD_COUNT = 3;

export function DetailSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-3 p-4">
          <SkeletonBlock className="h-5 w-2/5 rounded-full" />
          <SkeletonBlock className="h-3.5 w-full rounded-full" />
          <SkeletonBlock className="h-3.5 w-full rounded-full" />
          <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
        </Card>
      ))}
    </Skeleton>
  );
}
