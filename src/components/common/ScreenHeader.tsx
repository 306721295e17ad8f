import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScaledLineCount } from '../../hooks/useScaledLineCount';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

/** A header does not scroll, so its text grows less than the content's. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** "close" is for a task that the user finishes or abandons. */
  exit?: 'back' | 'close';
  /** A badge, ring or drawing. */
  accessory?: ReactNode;
  /** Icon buttons. */
  actions?: ReactNode;
  hasBorder?: boolean;
}

/** The header of a pushed screen. `children` appear under the title. */
export function ScreenHeader({
  title,
  subtitle,
  exit = 'back',
  accessory,
  actions,
  hasBorder,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const maxSubtitleLineCount = useScaledLineCount(1);
  return (
    <HeaderBar hasBorder={hasBorder}>
      <View className="min-h-16 flex-row items-center px-1 py-2">
        <IconButton
          icon={exit === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.actions.${exit}`)}
          onPress={navigation.goBack}
        />
        <View className="flex-1 pl-1 pr-2">
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="foreground-muted"
              numberOfLines={maxSubtitleLineCount}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {accessory ? <View className={actions ? 'pr-1' : 'pr-3'}>{accessory}</View> : null}
        {actions}
      </View>
      {children ? <View className="gap-2 px-4 pb-3">{children}</View> : null}
    </HeaderBar>
  );
}
