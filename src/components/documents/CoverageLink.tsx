import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ModuleScope } from '../../navigation/DashboardNavigator';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { summarizeCoverage } from './coverage';

/** Renders nothing for a module with no assets. */
export function CoverageLink(scope: ModuleScope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = usePagedQuery(api.endpoints.listDocumentCoverage, scope).data?.counts;
  const summary = counts && summarizeCoverage(counts);
  if (!counts || !summary?.total) {
    return null;
  }
  const uncoveredCount = summary.total - summary.count;
  // Where no asset has a certificate, the module may not need any.
  const hasGaps = uncoveredCount > 0 && counts.missing < summary.total;
  return (
    <Card>
      <ListRow
        title={t('documents.coverage.title')}
        subtitle={t('documents.coverage.summary', summary)}
        leading={<IconTile icon="format-list-checks" tone="primary" />}
        badge={
          hasGaps && (
            <Badge
              tone="danger"
              label={t('documents.coverage.uncoveredCount', { count: uncoveredCount })}
            />
          )
        }
        onPress={() => navigation.navigate('DocumentCoverage', scope)}
      />
    </Card>
  );
}
