import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CheckItem } from '../../../api/generatedApi';
import { formatRange, formatReading, getFailure } from '../../../utils/answers';
import { AppText } from '../../common/AppText';

const MIN_PERCENT = 25;
const MAX_PERCENT = 75;

/** Returns where `value` lies on a track that has the limits at MIN_PERCENT and MAX_PERCENT. */
function getMarkerPercent({ min, max }: CheckItem, value: number): number {
  const openEndedSpan = Math.abs(min ?? max ?? 0) / 2 || 1;
  const low = min ?? (max ?? 0) - openEndedSpan;
  const high = max ?? low + openEndedSpan;
  const position = low === high ? 0.5 + Math.sign(value - low) : (value - low) / (high - low);
  return Math.min(96, Math.max(4, MIN_PERCENT + (MAX_PERCENT - MIN_PERCENT) * position));
}

/** Shows the allowed range of `item`, and where `value` lies against it. */
export function RangeGauge({ item, value }: { item: CheckItem; value: number | undefined }) {
  const { t } = useTranslation();
  const { min, max } = item;
  return (
    <View
      accessible
      role="img"
      aria-label={t('checks.range.expected', { range: formatRange(item) ?? '' })}
    >
      <View className="h-6 justify-center">
        <View className="h-2 overflow-hidden rounded-full bg-border">
          <View
            className={clsx(
              'absolute h-full bg-score-high',
              min === undefined ? 'left-0' : 'left-1/4',
              max === undefined ? 'right-0' : 'right-1/4',
            )}
          />
        </View>
        {value !== undefined && (
          <View
            className={clsx(
              'absolute -ml-2.5 h-5 w-5 rounded-full border-[3px] border-surface',
              getFailure(item, value) ? 'bg-danger' : 'bg-success',
            )}
            style={{ left: `${getMarkerPercent(item, value)}%` }}
          />
        )}
      </View>
      <View className="flex-row">
        {[min, max].map((limit, index) => (
          <AppText
            key={index}
            variant="caption"
            color="foreground-muted"
            className="flex-1 text-center"
          >
            {limit === undefined ? '' : formatReading(item, limit)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
