import clsx from 'clsx';
import { Pressable } from 'react-native';
import { type Tone, TONES } from '../../theme/tones';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface ParkCardLinkProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

/** A tinted row at the bottom of a park's card. */
export function ParkCardLink({ label, icon, tone, onPress }: ParkCardLinkProps) {
  const { background, color } = TONES[tone];
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(
        'min-h-touch flex-row items-center gap-2 px-4 py-2 active:opacity-70',
        background,
      )}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="label" color={color} className="flex-1">
        {label}
      </AppText>
      <Icon name="chevron-right" color={color} />
    </Pressable>
  );
}
