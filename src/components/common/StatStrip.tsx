import clsx from 'clsx';
import { Fragment } from 'react';
import { Pressable, View } from 'react-native';
import { type Tone, TONES } from '../../theme/tones';
import { formatCount } from '../../utils/text';
import { AppText } from './AppText';

export interface Stat {
  label: string;
  value: number;
  /** Applies to a value above zero. */
  tone: Tone;
  onPress?(): void;
  /** Defined for a figure that filters the list beneath it. */
  isSelected?: boolean;
}

function getRole({ onPress, isSelected }: Pick<Stat, 'onPress' | 'isSelected'>) {
  if (isSelected !== undefined) {
    return 'checkbox';
  }
  return onPress ? 'button' : 'group';
}

export function StatStrip({ stats }: { stats: Stat[] }) {
  return (
    <View className="flex-row">
      {stats.map(({ label, value, tone, onPress, isSelected }, index) => (
        <Fragment key={label}>
          {index > 0 && <View className="my-3 w-px bg-border" />}
          <Pressable
            role={getRole({ onPress, isSelected })}
            aria-checked={isSelected}
            aria-label={`${label}: ${value}`}
            onPress={onPress}
            className={clsx(
              'flex-1 py-3',
              onPress && 'active:bg-surface-muted',
              isSelected && 'bg-primary-subtle',
            )}
          >
            <AppText
              variant="figure"
              color={TONES[value > 0 ? tone : 'neutral'].color}
              maxFontSizeMultiplier={1.5}
              className="text-center"
            >
              {formatCount(value)}
            </AppText>
            <AppText
              variant="caption"
              color="foreground-muted"
              maxFontSizeMultiplier={1.5}
              className="text-center"
            >
              {label}
            </AppText>
          </Pressable>
        </Fragment>
      ))}
    </View>
  );
}
