import { ListControls } from '../common/ListControls';
import { ListSkeleton } from '../common/ListSkeleton';
import { SkeletonBlock } from '../common/SkeletonBlock';

export function ExpiryListSkeleton() {
  return (
    <>
      <ListControls>
        <SkeletonBlock className="h-[72px] rounded-card" />
      </ListControls>
      <ListSkeleton />
    </>
  );
}
