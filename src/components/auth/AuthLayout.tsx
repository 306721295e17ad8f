import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../common/AppText';
import { BrandStatusBar } from '../common/BrandStatusBar';
import { BrandMark } from '../illustrations/BrandMark';
import { ParkLandscape } from '../illustrations/ParkLandscape';

/** Keeps the button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 120;
/** On a shorter window, or with larger text, the landscape would push the form off the screen. */
const MIN_LANDSCAPE_WINDOW_HEIGHT = 640;

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  introduction: string;
}

export function AuthLayout({ title, introduction, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const hasLandscape = height / fontScale >= MIN_LANDSCAPE_WINDOW_HEIGHT;
  return (
    <View className="flex-1 bg-brand" style={{ paddingTop: top }}>
      <BrandStatusBar />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View className="grow items-center justify-center p-4">
          <BrandMark size={64} />
          <AppText variant="title" color="on-brand" maxFontSizeMultiplier={1.4} className="mt-2">
            {t('common.appName')}
          </AppText>
          <AppText color="on-brand-muted" maxFontSizeMultiplier={1.4} className="mt-1 text-center">
            {t('auth.tagline')}
          </AppText>
        </View>
        {hasLandscape && <ParkLandscape />}
        <View className={hasLandscape ? 'grow bg-action' : 'grow'}>
          <View className="grow rounded-t-sheet bg-surface" style={{ paddingBottom: bottom }}>
            <View className="w-full max-w-[480px] gap-4 self-center px-6 py-7">
              <View className="gap-1">
                <AppText role="heading" variant="figure" maxFontSizeMultiplier={1.6}>
                  {title}
                </AppText>
                <AppText color="foreground-muted">{introduction}</AppText>
              </View>
              {children}
            </View>
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
