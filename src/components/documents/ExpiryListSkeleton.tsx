import { ChipsSkeleton } from '../common/ChipsSkeleton';
import { ListControls } from '../common/ListControls';
import { ListSkeleton } from '../common/ListSkeleton';
import { StatStripSkeleton } from '../common/StatStripSkeleton';

export function ExpiryListSkeleton({ hasChips = false }: { hasChips?: boolean }) {
  return (
    <>
      <StatStripSkeleton />
      {hasChips && (
        <ListControls>
          <ChipsSkeleton widthClasses={['w-12', 'w-24', 'w-28']} />
        </ListControls>
      )}
      <ListSkeleton />
    </>
  );
}
