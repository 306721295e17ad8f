import { View } from 'react-native';
import { SkeletonBlock } from './SkeletonBlock';

export function BadgesSkeleton({ count }: { count: number }) {
  return (
    <View className="flex-row gap-1.5">
      {Array.from({ length: count }, (_, index) => (
        <SkeletonBlock key={index} className="h-[22px] w-20 rounded-full" />
      ))}
    </View>
  );
}
