import { View } from 'react-native';
import { ListControls } from '../common/ListControls';
import { ListSkeleton } from '../common/ListSkeleton';
import { SkeletonBlock } from '../common/SkeletonBlock';
import { StatStripSkeleton } from '../common/StatStripSkeleton';

export function ExpiryListSkeleton({ hasChips = false }: { hasChips?: boolean }) {
  return (
    <>
      <StatStripSkeleton />
      {hasChips && (
        <ListControls>
          <View className="flex-row gap-2">
            <SkeletonBlock className="h-9 w-12 rounded-full" />
            <SkeletonBlock className="h-9 w-24 rounded-full" />
            <SkeletonBlock className="h-9 w-28 rounded-full" />
          </View>
        </ListControls>
      )}
      <ListSkeleton />
    </>
  );
}
