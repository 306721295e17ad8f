import { View } from 'react-native';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { SkeletonBlock } from '../common/SkeletonBlock';

const CARD_COUNT = 3;

export function ParkListSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-5 p-4">
          <View className="flex-row items-center gap-3">
            <View className="h-14 w-14 rounded-full border-[6px] border-border" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-5 w-2/5 rounded-full" />
              <SkeletonBlock className="h-3 w-4/5 rounded-full" />
            </View>
          </View>
          <View className="flex-row gap-4">
            <SkeletonBlock className="h-11 flex-1 rounded-control" />
            <SkeletonBlock className="h-11 flex-1 rounded-control" />
            <SkeletonBlock className="h-11 flex-1 rounded-control" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
