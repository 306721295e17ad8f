import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SheetController } from '../../hooks/useSheet';
import { SCREEN_PADDING } from '../../theme/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { MAX_HEADER_FONT_SCALE } from './ScreenHeader';
import { SheetScrollView } from './SheetScrollView';

const ANIMATION_DURATION_MS = 220;

interface SheetProps extends PropsWithChildren {
  sheet: SheetController;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Set to false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Called for the backdrop, the close button and Android back. Defaults to `sheet.close`. */
  onDismiss?(): void;
}

/** A bottom sheet. This is the only file that imports react-native-modal. */
export function Sheet({
  sheet,
  title,
  subtitle,
  leading,
  footer,
  isScrollable = true,
  onDismiss = sheet.close,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // react-native-modal treats a duration of 0 as its default.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;

  useEffect(() => sheet.handleHidden, [sheet.handleHidden]);

  return (
    <Modal
      isVisible={sheet.isOpen}
      aria-label={title}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      // On iOS, onModalHide fires before the native modal has been dismissed.
      {...(Platform.OS === 'ios'
        ? { onDismiss: sheet.handleHidden }
        : { onModalHide: sheet.handleHidden })}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.55}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.keyboardArea, { marginTop: insets.top + SCREEN_PADDING }]}
      >
        <View
          className="w-full max-w-content shrink self-center rounded-t-sheet bg-surface"
          style={{ paddingBottom: insets.bottom }}
          onAccessibilityEscape={onDismiss}
        >
          <View className="min-h-16 flex-row items-center gap-3 pb-2 pl-4 pr-1 pt-4">
            {leading}
            <View className="flex-1">
              <AppText
                role="heading"
                variant="heading"
                numberOfLines={3}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText
                  variant="caption"
                  color="foreground-muted"
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                >
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton
              icon="close"
              color="foreground-muted"
              label={t('common.actions.close')}
              onPress={onDismiss}
            />
          </View>
          {isScrollable ? (
            <SheetScrollView hasFooter={Boolean(footer)}>{children}</SheetScrollView>
          ) : (
            children
          )}
          {footer ? <View className="gap-2 px-4 pb-3">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
  keyboardArea: { flexShrink: 1 },
});
