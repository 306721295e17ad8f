import { BadgeRowSkeleton } from '../common/BadgeRowSkeleton';
import { ListSkeleton } from '../common/ListSkeleton';
import { SkeletonBlock } from '../common/SkeletonBlock';

export function TemplateListSkeleton() {
  const menuIcon = <SkeletonBlock className="mx-2.5 h-4 w-1 rounded-full" />;
  return <ListSkeleton row={<BadgeRowSkeleton badgeCount={2} trailing={menuIcon} />} />;
}
