import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReadingSeries } from '../../../api/generatedApi';
import { formatReadingWithUnit, hasLimits } from '../../../utils/answers';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { ReadingChart } from './ReadingChart';

interface ReadingCardProps extends PropsWithChildren {
  series: ReadingSeries;
  subtitle: string;
  now: Date;
}

/** `children` appear under the chart. */
export function ReadingCard({ series, subtitle, now, children }: ReadingCardProps) {
  const { t } = useTranslation();
  const { item, readings } = series;
  const latest = readings[readings.length - 1];
  const passingTone = hasLimits(item) ? 'success' : 'neutral';
  return (
    <Card className="gap-3 p-4">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="row" className="shrink">
            {item.label}
          </AppText>
          {latest && (
            <Badge
              tone={latest.failed ? 'danger' : passingTone}
              icon={latest.failed ? 'alert-circle' : undefined}
              label={t('records.readings.latest', {
                value: formatReadingWithUnit(item, latest.value),
              })}
            />
          )}
        </View>
        <AppText variant="caption" color="foreground-muted">
          {subtitle}
        </AppText>
      </View>
      <ReadingChart series={series} now={now} />
      {children}
    </Card>
  );
}
