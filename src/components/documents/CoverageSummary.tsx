import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListDocumentCoverageApiResponse } from '../../api/generatedApi';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ProgressBar } from '../common/ProgressBar';
import { StatStrip } from '../common/StatStrip';
import { summarizeCoverage } from './coverage';

export function CoverageSummary({ counts }: Pick<ListDocumentCoverageApiResponse, 'counts'>) {
  const { t } = useTranslation();
  const summary = summarizeCoverage(counts);
  return (
    <Card>
      <View className="gap-3 p-4">
        <AppText variant="figure">{t('documents.coverage.summary', summary)}</AppText>
        <ProgressBar
          fraction={summary.count / summary.total}
          label={t('documents.coverage.progress')}
        />
      </View>
      <Divider />
      <StatStrip
        stats={[
          { label: t('documents.coverage.missing'), value: counts.missing, tone: 'danger' },
          { label: t('documents.expiry.statuses.expired'), value: counts.expired, tone: 'danger' },
          {
            label: t('documents.expiry.statuses.expiring'),
            value: counts.expiring,
            tone: 'warning',
          },
        ]}
      />
    </Card>
  );
}
