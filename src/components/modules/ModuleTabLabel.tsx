import { useWindowDimensions, View } from 'react-native';
import { MIN_REGULAR_WIDTH } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';

export function ModuleTabLabel({ label, isFocused }: { label: string; isFocused: boolean }) {
  // Four unscaled labels fill MIN_REGULAR_WIDTH, so they can grow by this ratio.
  const widthRatio = useWindowDimensions().width / MIN_REGULAR_WIDTH;
  return (
    <View className="absolute inset-0 items-center justify-center">
      <AppText
        variant={widthRatio < 1 ? 'label' : 'bodyStrong'}
        color={isFocused ? 'primary' : 'foreground-muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={Math.max(1, Math.min(widthRatio, MAX_HEADER_FONT_SCALE))}
      >
        {label}
      </AppText>
      {isFocused && <View className="absolute inset-x-0 bottom-0 h-[3px] bg-primary" />}
    </View>
  );
}
