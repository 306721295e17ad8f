import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import type { RiskRating } from './hazardForm';
import { RiskBadge } from './RiskBadge';

export function RiskMatrixCaption({ value }: { value: RiskRating | null }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-2">
      <AppText variant="row" className="shrink">
        {value?.likelihood && value.severity
          ? t('risk.matrix.formula', { likelihood: value.likelihood, severity: value.severity })
          : t('risk.matrix.prompt')}
      </AppText>
      {value && <RiskBadge score={value.score} />}
    </View>
  );
}
