import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SkeletonBlock } from './SkeletonBlock';

/** The skeleton of a row of chips, one for each of `widthClasses`, followed by `children`. */
export function ChipsSkeleton({
  widthClasses,
  children,
}: PropsWithChildren<{ widthClasses: string[] }>) {
  return (
    <View className="flex-row items-center gap-2">
      {widthClasses.map((widthClass, index) => (
        <SkeletonBlock key={index} className={clsx('h-9 rounded-full', widthClass)} />
      ))}
      {children}
    </View>
  );
}
