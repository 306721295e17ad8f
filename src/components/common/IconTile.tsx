import clsx from 'clsx';
import { View } from 'react-native';
import { type Tone, TONES } from '../../theme/tones';
import { Icon, type IconName } from './Icon';

/** An icon on a tinted square, the size of a row's module drawing. */
export function IconTile({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }) {
  return (
    <View
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-control',
        TONES[tone].background,
      )}
    >
      <Icon name={icon} size={24} color={TONES[tone].color} />
    </View>
  );
}
