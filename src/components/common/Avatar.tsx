import { View } from 'react-native';
import { AVATAR_COLORS } from '../../theme/tones';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

function getAvatarColor(name: string) {
  const characterCodeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[characterCodeSum % AVATAR_COLORS.length];
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: getAvatarColor(name) }}
    >
      <AppText
        variant={size > 44 ? 'heading' : 'captionStrong'}
        color="on-brand"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
