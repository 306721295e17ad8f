import { View } from 'react-native';
import { ListControls } from '../../common/ListControls';
import { SkeletonBlock } from '../../common/SkeletonBlock';

export function TodayControlsSkeleton() {
  return (
    <ListControls>
      <View className="flex-row items-center gap-2">
        <SkeletonBlock className="h-9 w-24 rounded-full" />
        <SkeletonBlock className="h-9 w-16 rounded-full" />
        <SkeletonBlock className="ml-auto h-6 w-6 rounded-full" />
      </View>
    </ListControls>
  );
}
