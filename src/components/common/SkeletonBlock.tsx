import clsx from 'clsx';
import { View } from 'react-native';

/** `className` gives the size and corner radius. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={clsx('bg-border', className)} />;
}
