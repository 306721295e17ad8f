import { ListControls } from './ListControls';
import { SkeletonBlock } from './SkeletonBlock';

/** The skeleton of a StatStrip above a list. */
export function StatStripSkeleton() {
  return (
    <ListControls>
      <SkeletonBlock className="h-[72px] rounded-card" />
    </ListControls>
  );
}
