import { View } from 'react-native';
import { SkeletonBlock } from './SkeletonBlock';

/** The skeleton of a ListRow with a leading icon. */
export function IconRowSkeleton({ hasBody = false }: { hasBody?: boolean }) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <SkeletonBlock className="h-11 w-11 rounded-control" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-4 w-3/5 rounded-full" />
        {hasBody && <SkeletonBlock className="my-0.5 h-3.5 w-4/5 rounded-full" />}
        <SkeletonBlock className="h-3 w-2/5 rounded-full" />
      </View>
    </View>
  );
}
