import { ListSkeleton } from '../common/ListSkeleton';
import { StatStripSkeleton } from '../common/StatStripSkeleton';

export function ExpiryListSkeleton() {
  return (
    <>
      <StatStripSkeleton />
      <ListSkeleton />
    </>
  );
}
