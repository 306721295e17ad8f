import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BadgesSkeleton } from './BadgesSkeleton';
import { SkeletonBlock } from './SkeletonBlock';

interface BadgeRowSkeletonProps {
  badgeCount: number;
  trailing?: ReactNode;
  footer?: ReactNode;
}

/** The skeleton of a ListRow with badges under its subtitle. */
export function BadgeRowSkeleton({ badgeCount, trailing, footer }: BadgeRowSkeletonProps) {
  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-2 pt-0.5">
          <SkeletonBlock className="h-4 w-3/5 rounded-full" />
          <SkeletonBlock className="h-3 w-4/5 rounded-full" />
          <BadgesSkeleton count={badgeCount} />
        </View>
        {trailing}
      </View>
      {footer}
    </View>
  );
}
