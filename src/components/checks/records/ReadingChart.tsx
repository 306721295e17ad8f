import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import type { ReadingSeries } from '../../../api/generatedApi';
import { useColors } from '../../../theme/colors';
import { formatReading } from '../../../utils/answers';
import { formatRelativeDay } from '../../../utils/time';
import { AppText } from '../../common/AppText';
import { CHART_HEIGHT, getChartGeometry } from './chartGeometry';

const TICK_LABEL_WIDTH = 40;
const TICK_LABEL_HEIGHT = 18;
const MAX_AXIS_FONT_SCALE = 1.4;
/** With more readings than this, only the latest and the failed ones get a dot. */
const MAX_DOTTED_POINT_COUNT = 12;

export function ReadingChart({ series, now }: { series: ReadingSeries; now: Date }) {
  const { t } = useTranslation();
  const colors = useColors();
  const axisScale = Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const { item, readings } = series;
  const { points, band, ticks } = getChartGeometry(series, width);
  const dots = points.filter(
    ({ failed }, index) =>
      failed || index === points.length - 1 || points.length <= MAX_DOTTED_POINT_COUNT,
  );
  const dateLabels = new Set(
    [...readings.slice(0, 1), ...readings.slice(-1)].map(({ completedAt }) =>
      formatRelativeDay(completedAt, now),
    ),
  );
  const summary = t('records.readings.summary', {
    count: readings.length,
    failedCount: readings.filter(reading => reading.failed).length,
  });

  return (
    <View accessible role="img" aria-label={summary} className="flex-row">
      <View style={{ width: TICK_LABEL_WIDTH * axisScale }}>
        {ticks.map(({ value, y }) => (
          <AppText
            key={value}
            variant="caption"
            color="foreground-muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            className="absolute"
            style={{ top: y - (TICK_LABEL_HEIGHT * axisScale) / 2 }}
          >
            {formatReading(item, value)}
          </AppText>
        ))}
      </View>
      <View className="flex-1 gap-1" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT}>
          {band && (
            <Rect
              y={band.top}
              width={width}
              height={Math.max(2, band.bottom - band.top)}
              rx={6}
              fill={colors['success-subtle']}
            />
          )}
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {dots.map(({ x, y, failed }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={failed ? 5.5 : 4.5}
              fill={failed ? colors['score-low'] : colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          ))}
        </Svg>
        <View className={dateLabels.size > 1 ? 'flex-row justify-between' : 'items-center'}>
          {[...dateLabels].map(label => (
            <AppText
              key={label}
              variant="caption"
              color="foreground-muted"
              maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            >
              {label}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}
