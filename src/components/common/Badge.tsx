import clsx from 'clsx';
import { View } from 'react-native';
import { type Tone, TONES } from '../../theme/tones';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { background, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full px-2 py-[3px]',
        background,
      )}
    >
      {icon && <InlineIcon name={icon} size={14} color={color} />}
      <AppText variant="badge" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
