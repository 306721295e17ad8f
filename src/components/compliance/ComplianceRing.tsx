import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme/colors';
import { formatScore, getScoreColor, getScoreLabel } from '../../utils/compliance';
import { AppText } from '../common/AppText';

const STROKE_RATIO = 0.1;
const FONT_RATIO = 0.27;
/** "100%" is one character longer than any other score. */
const FULL_SCORE_FONT_RATIO = 0.245;

interface ComplianceRingProps {
  percent: number | null;
  size: number;
  isOnBrand?: boolean;
}

export function ComplianceRing({ percent, size, isOnBrand = false }: ComplianceRingProps) {
  const colors = useColors();
  const center = size / 2;
  const strokeWidth = size * STROKE_RATIO;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const fontSize = Math.round(size * (percent === 100 ? FULL_SCORE_FONT_RATIO : FONT_RATIO));
  // Round caps lengthen the arc, which would otherwise close the ring below 100%.
  const fullArcLength = percent === 100 ? circumference : circumference - strokeWidth;

  return (
    <View
      accessible
      role="img"
      aria-label={getScoreLabel(percent)}
      className="items-center justify-center"
    >
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors[isOnBrand ? 'brand-raised' : 'surface-muted']} />
        {percent ? (
          <Circle
            {...circleProps}
            stroke={colors[getScoreColor(percent)]}
            strokeLinecap="round"
            strokeDasharray={[(fullArcLength * percent) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        ) : null}
      </Svg>
      <AppText
        variant="figure"
        color={isOnBrand ? 'on-brand' : 'foreground'}
        allowFontScaling={false}
        className="absolute"
        style={{ fontSize, lineHeight: center }}
      >
        {formatScore(percent)}
      </AppText>
    </View>
  );
}
