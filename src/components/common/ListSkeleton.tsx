import { View } from 'react-native';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <SkeletonBlock className="my-1 h-5 w-32 rounded-full" />
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <SkeletonBlock className="h-11 w-11 rounded-control" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-4 w-3/5 rounded-full" />
              <SkeletonBlock className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
