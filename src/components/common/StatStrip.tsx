import { Fragment } from 'react';
import { Pressable, View } from 'react-native';
import { type Tone, TONES } from '../../theme/tones';
import { AppText } from './AppText';

export interface Stat {
  label: string;
  value: number;
  /** Applies to a value above zero. */
  tone: Tone;
  onPress?(): void;
}

export function StatStrip({ stats }: { stats: Stat[] }) {
  return (
    <View className="flex-row">
      {stats.map(({ label, value, tone, onPress }, index) => (
        <Fragment key={label}>
          {index > 0 && <View className="my-3 w-px bg-border" />}
          <Pressable
            role={onPress ? 'button' : 'group'}
            aria-label={`${label}: ${value}`}
            onPress={onPress}
            className={onPress ? 'flex-1 px-1 py-3 active:bg-surface-muted' : 'flex-1 px-1 py-3'}
          >
            <AppText
              variant="figure"
              color={TONES[value > 0 ? tone : 'neutral'].color}
              maxFontSizeMultiplier={1.5}
              className="text-center"
            >
              {value.toLocaleString('en-GB')}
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
