import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { useColors } from '../../theme/colors';
import { TONES } from '../../theme/tones';
import { formatRiskScore, getRiskLevel, RISK_TONES } from '../../utils/risk';
import { AppText } from '../common/AppText';

const SELECTED_BACKGROUNDS = { low: 'bg-success', medium: 'bg-warning', high: 'bg-danger' };

interface RiskMatrixCellProps {
  label: string;
  score: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function RiskMatrixCell({
  label,
  score,
  isSelected,
  isDisabled,
  onPress,
}: RiskMatrixCellProps) {
  const colors = useColors();
  const level = getRiskLevel(score);
  const { background, border, color } = TONES[isDisabled ? 'neutral' : RISK_TONES[level]];
  return (
    <Pressable
      role="radio"
      aria-label={`${label}: ${formatRiskScore(score)}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-touch flex-1 rounded-control border-2 active:opacity-70',
        isSelected ? [border, 'p-px'] : 'border-transparent',
        isDisabled && 'opacity-40',
      )}
    >
      <View
        className={clsx(
          'flex-1 items-center justify-center rounded-[9px]',
          isSelected ? SELECTED_BACKGROUNDS[level] : background,
        )}
      >
        <AppText
          variant={isSelected ? 'heading' : 'bodyStrong'}
          color={color}
          maxFontSizeMultiplier={1.4}
          style={isSelected ? { color: colors.surface } : undefined}
        >
          {score}
        </AppText>
      </View>
    </Pressable>
  );
}
