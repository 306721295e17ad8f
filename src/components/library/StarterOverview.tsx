import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StarterTemplate } from '../../api/generatedApi';
import { describeFrequency } from '../../utils/schedule';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { RowGroup } from '../common/RowGroup';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';

export function StarterOverview({ starter }: { starter: StarterTemplate }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View className="flex-row gap-3 p-4">
        <ModuleIllustration moduleKey={starter.moduleKey} size={56} />
        <View className="flex-1 gap-2">
          <AppText>{starter.summary}</AppText>
          <View className="flex-row flex-wrap gap-1.5">
            <Badge tone="primary" icon="calendar-sync-outline" label={describeFrequency(starter)} />
            {starter.runsDuringClosedPeriod && starter.recurrence !== 'on_demand' && (
              <Badge icon="snowflake" label={t('library.preview.runsDuringClosedPeriod')} />
            )}
          </View>
        </View>
      </View>
      <View className="gap-0.5 px-4 py-3">
        <AppText variant="bodyStrong" selectable>
          {t('library.preview.furtherReading', { title: starter.guidanceTitle })}
        </AppText>
        <AppText variant="caption" color="foreground-muted">
          {t('library.riskAssessmentNote')}
        </AppText>
      </View>
    </RowGroup>
  );
}
