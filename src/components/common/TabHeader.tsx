import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { NotificationBell } from '../notifications/NotificationBell';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { MAX_HEADER_FONT_SCALE } from './ScreenHeader';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  /** A line above the title. */
  overline: string;
  /** Appears before the bell; usually the ParkSwitcher. */
  accessory?: ReactNode;
}

/** The large header of a tab. `children` appear under the title. */
export function TabHeader({ title, overline, accessory, children }: TabHeaderProps) {
  return (
    <HeaderBar>
      <View className="pb-1 pl-4 pr-1 pt-3">
        <AppText
          variant="caption"
          color="foreground-muted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {overline}
        </AppText>
        <View className="-mt-1.5 flex-row items-center">
          <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {title}
          </AppText>
          <View className="min-h-touch flex-1 flex-row justify-end pl-3">{accessory}</View>
          <NotificationBell />
        </View>
      </View>
      {children ? <View className="gap-2 px-4 pb-3">{children}</View> : null}
    </HeaderBar>
  );
}
