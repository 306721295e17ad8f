import { ChipsSkeleton } from '../../common/ChipsSkeleton';
import { ListControls } from '../../common/ListControls';
import { SkeletonBlock } from '../../common/SkeletonBlock';

export function TodayControlsSkeleton() {
  return (
    <ListControls>
      <ChipsSkeleton widthClasses={['w-24', 'w-16']}>
        <SkeletonBlock className="ml-auto h-6 w-6 rounded-full" />
      </ChipsSkeleton>
    </ListControls>
  );
}
