import { Card } from '../common/Card';
import { ChipsSkeleton } from '../common/ChipsSkeleton';
import { Skeleton } from '../common/Skeleton';
import { SkeletonBlock } from '../common/SkeletonBlock';
import { TileGrid } from '../common/TileGrid';

const TILE_COUNT = 12;

export function ModuleGridSkeleton() {
  return (
    <Skeleton>
      <ChipsSkeleton widthClasses={['w-16', 'w-28', 'w-24']} />
      <SkeletonBlock className="my-1 h-5 w-28 rounded-full" />
      <TileGrid>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Card key={index} className="h-[134px] items-center gap-2 p-3">
            <SkeletonBlock className="h-14 w-14 rounded-card" />
            <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
            <SkeletonBlock className="h-3 w-3/5 rounded-full" />
          </Card>
        ))}
      </TileGrid>
    </Skeleton>
  );
}
