import { View } from 'react-native';
import { BadgesSkeleton } from './BadgesSkeleton';
import { SkeletonBlock } from './SkeletonBlock';

interface IconRowSkeletonProps {
  /** Lines of text besides the title and subtitle. */
  bodyLineCount?: number;
  badgeCount?: number;
}

/** The skeleton of a ListRow with a leading icon. */
export function IconRowSkeleton({ bodyLineCount = 0, badgeCount = 0 }: IconRowSkeletonProps) {
  return (
    <View className="flex-row gap-3 px-4 py-3">
      <SkeletonBlock className="h-11 w-11 rounded-control" />
      <View className="flex-1 gap-2 py-1">
        <SkeletonBlock className="h-4 w-3/5 rounded-full" />
        <SkeletonBlock className="h-3 w-2/5 rounded-full" />
        {Array.from({ length: bodyLineCount }, (_, index) => (
          <SkeletonBlock key={index} className="h-3 w-4/5 rounded-full" />
        ))}
        {badgeCount > 0 && <BadgesSkeleton count={badgeCount} />}
      </View>
    </View>
  );
}
