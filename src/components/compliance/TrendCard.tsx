import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayCompliance } from '../../api/generatedApi';
import { formatScore, getScoreColor } from '../../utils/compliance';
import { formatParkTime } from '../../utils/time';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TrendBars } from './TrendBars';

const CHART_HEIGHT = 104;
const AXIS_PERCENTS = [100, 50, 0];
const LABELLED_DAY_INDEXES = [0, 15, 29];
const AXIS_LABEL_PROPS = {
  variant: 'caption',
  color: 'foreground-muted',
  maxFontSizeMultiplier: 1.2,
} as const;

/** Returns the most recent of the lowest-scoring days, or undefined if none is below 100%. */
function findLowestDay(days: DayCompliance[]): DayCompliance | undefined {
  const lowestPercent = Math.min(...days.map(day => day.compliancePercent ?? 100));
  return lowestPercent < 100
    ? days.filter(day => day.compliancePercent === lowestPercent).pop()
    : undefined;
}

export function TrendCard({ days }: { days: DayCompliance[] }) {
  const { t } = useTranslation();
  const lowestDay = findLowestDay(days);
  const summary = lowestDay
    ? t('dashboard.breakdown.lowestDay', {
        percent: formatScore(lowestDay.compliancePercent),
        date: formatParkTime(lowestDay.date, 'EEE d MMM'),
      })
    : t('dashboard.breakdown.perfectTrend');

  return (
    <Card
      accessible
      role="img"
      aria-label={t('dashboard.breakdown.trendLabel', { summary })}
      className="p-4"
    >
      <AppText variant="label">{summary}</AppText>
      <View className="mb-2 mt-5 flex-row">
        <View className="-my-2 min-w-11 justify-between">
          {AXIS_PERCENTS.map(percent => (
            <AppText key={percent} {...AXIS_LABEL_PROPS}>
              {formatScore(percent)}
            </AppText>
          ))}
        </View>
        <View className="flex-1">
          <View className="absolute inset-0 justify-between">
            {AXIS_PERCENTS.map(percent => (
              <View key={percent} className="h-px bg-border" />
            ))}
          </View>
          <TrendBars
            percents={days.map(day => day.compliancePercent)}
            height={CHART_HEIGHT}
            getColor={percent => (percent === null ? 'border' : getScoreColor(percent))}
          />
        </View>
      </View>
      <View className="ml-11 flex-row justify-between">
        {days
          .filter((_, dayIndex) => LABELLED_DAY_INDEXES.includes(dayIndex))
          .map(({ date }) => (
            <AppText key={date} {...AXIS_LABEL_PROPS}>
              {formatParkTime(date, 'd MMM')}
            </AppText>
          ))}
      </View>
    </Card>
  );
}
