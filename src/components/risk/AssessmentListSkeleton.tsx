import { useIsCompact } from '../../hooks/useIsCompact';
import { BadgeRowSkeleton } from '../common/BadgeRowSkeleton';
import { ListSkeleton } from '../common/ListSkeleton';
import { SkeletonBlock } from '../common/SkeletonBlock';
import { StatStripSkeleton } from '../common/StatStripSkeleton';

export function AssessmentListSkeleton({ hasStatStrip }: { hasStatStrip: boolean }) {
  const row = useIsCompact() ? (
    <BadgeRowSkeleton
      badgeCount={1}
      footer={<SkeletonBlock className="mt-1.5 h-[22px] w-56 rounded-full" />}
    />
  ) : (
    <BadgeRowSkeleton
      badgeCount={2}
      trailing={<SkeletonBlock className="h-[22px] w-20 rounded-full" />}
    />
  );
  return (
    <>
      {hasStatStrip && <StatStripSkeleton />}
      <ListSkeleton row={row} hasHeading={false} />
    </>
  );
}
