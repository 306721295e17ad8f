import { useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE } from './AppText';
import { Icon, type IconProps } from './Icon';

/** Lower than MAX_FONT_SCALE, to leave the width to the text. */
const MAX_ICON_SCALE = 1.4;

/**
 * An icon that grows with the text after it. It stays centred on the first line if `size` is close
 * to the text's unscaled line height.
 */
export function InlineIcon({ size, ...props }: IconProps & { size: number }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="justify-center" style={{ height: size * Math.min(fontScale, MAX_FONT_SCALE) }}>
      <Icon size={size * Math.min(fontScale, MAX_ICON_SCALE)} {...props} />
    </View>
  );
}
