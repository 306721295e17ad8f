import { View } from 'react-native';
import { SkeletonBlock } from '../../common/SkeletonBlock';

export function TaskProgressSkeleton() {
  return (
    <View className="gap-2">
      <SkeletonBlock className="h-1.5 rounded-full" />
      <SkeletonBlock className="my-[3px] h-3 w-32 rounded-full" />
    </View>
  );
}
