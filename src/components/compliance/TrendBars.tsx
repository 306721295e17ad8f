import { View } from 'react-native';
import { type ColorToken, useColors } from '../../theme/colors';

const MIN_BAR_HEIGHT = 4;

interface TrendBarsProps {
  /** Oldest first. Null is a day with no scored task. */
  percents: (number | null)[];
  height: number;
  getColor(percent: number | null, isToday: boolean): ColorToken;
}

export function TrendBars({ percents, height, getColor }: TrendBarsProps) {
  const colors = useColors();
  return (
    <View aria-hidden className="flex-row items-end justify-between" style={{ height }}>
      {percents.map((percent, dayIndex) => (
        <View
          key={dayIndex}
          className="w-[2.2%] rounded"
          style={{
            height: Math.max(MIN_BAR_HEIGHT, (height * (percent ?? 0)) / 100),
            backgroundColor: colors[getColor(percent, dayIndex === percents.length - 1)],
          }}
        />
      ))}
    </View>
  );
}
