import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import type { RiskRating } from './hazardForm';
import { RiskMatrixCell } from './RiskMatrixCell';

const SEVERITIES = [1, 2, 3, 4, 5];
const LIKELIHOODS = [5, 4, 3, 2, 1];
const MAX_AXIS_FONT_SCALE = 1.2;

interface RiskMatrixProps {
  /** Read by screen readers. */
  label: string;
  value: RiskRating | null;
  /** Disables the cells that score more. */
  maxScore?: number;
  onChange(value: RiskRating): void;
}

export function RiskMatrix({ label, value, maxScore = Infinity, onChange }: RiskMatrixProps) {
  const { t } = useTranslation();

  function renderAxisLabel(axis: 'likelihood' | 'severity') {
    const rating = value?.[axis];
    const ratingNames = t(`risk.matrix.${axis}Names`, { returnObjects: true });
    return (
      <AppText
        variant="caption"
        color="foreground-muted"
        maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
        className="text-center"
      >
        {joinDetails(t(`risk.matrix.${axis}`), rating ? ratingNames[rating - 1] : null)}
      </AppText>
    );
  }

  return (
    <View className="flex-row">
      <View className="h-60 w-6 items-center justify-center">
        <View className="w-60 -rotate-90">{renderAxisLabel('likelihood')}</View>
      </View>
      <View className="flex-1 gap-1">
        <View role="radiogroup" aria-label={label}>
          {LIKELIHOODS.map(likelihood => (
            <View key={likelihood} className="flex-row">
              {SEVERITIES.map(severity => (
                <RiskMatrixCell
                  key={severity}
                  label={t('risk.matrix.cell', { likelihood, severity })}
                  score={likelihood * severity}
                  isSelected={value?.likelihood === likelihood && value.severity === severity}
                  isDisabled={likelihood * severity > maxScore}
                  onPress={() => onChange({ likelihood, severity, score: likelihood * severity })}
                />
              ))}
            </View>
          ))}
        </View>
        {renderAxisLabel('severity')}
      </View>
    </View>
  );
}
