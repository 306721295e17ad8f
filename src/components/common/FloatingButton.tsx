import { Pressable, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useContentMargin } from '../../hooks/useContentMargin';
import { SCREEN_PADDING } from '../../theme/layout';
import { FLOATING_SHADOW } from '../../theme/shadows';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** Render last in a Screen, and pass `hasFloatingButton` to the list beneath it. */
export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  const bottom = useBottomInset() + SCREEN_PADDING;
  const right = useContentMargin() + SCREEN_PADDING;
  return (
    <View className="absolute rounded-full bg-surface" style={[FLOATING_SHADOW, { bottom, right }]}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className="min-h-14 flex-row items-center gap-2 rounded-full bg-action pl-5 pr-6 active:opacity-80"
      >
        <Icon name={icon} color="on-brand" />
        <AppText variant="row" color="on-brand" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </Pressable>
    </View>
  );
}
