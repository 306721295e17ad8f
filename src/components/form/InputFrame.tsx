import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

interface InputFrameProps extends PropsWithChildren {
  hasError?: boolean;
  isFocused?: boolean;
}

/** The outline is an overlay, so that thickening it does not move the content. */
export function InputFrame({ hasError, isFocused, children }: InputFrameProps) {
  return (
    <View className="flex-row items-center rounded-control bg-surface">
      {children}
      <View
        className={clsx(
          'pointer-events-none absolute inset-0 rounded-control',
          hasError && 'border-2 border-danger',
          !hasError && (isFocused ? 'border-2 border-primary' : 'border border-border-input'),
        )}
      />
    </View>
  );
}
