import clsx from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SyncBanner } from '../sync/SyncBanner';

interface ScreenProps extends PropsWithChildren {
  /** A ScreenHeader or a TabHeader. */
  header: ReactNode;
  /** "surface" suits a form with no cards. */
  background?: 'background' | 'surface';
}

export function Screen({ header, background = 'background', children }: ScreenProps) {
  return (
    <View
      className={clsx(
        'flex-1 overflow-hidden',
        background === 'surface' ? 'bg-surface' : 'bg-background',
      )}
    >
      {header}
      <SyncBanner />
      {children}
    </View>
  );
}
