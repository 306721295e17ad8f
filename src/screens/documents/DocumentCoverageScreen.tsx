import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { EmptyState } from '../../components/common/EmptyState';
import { GroupedList } from '../../components/common/GroupedList';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { CoverageRow } from '../../components/documents/CoverageRow';
import { CoverageSummary } from '../../components/documents/CoverageSummary';
import { ExpiryListSkeleton } from '../../components/documents/ExpiryListSkeleton';
import { ModuleIllustration } from '../../components/illustrations/ModuleIllustration';
import { useModuleSubtitle } from '../../hooks/useModuleSubtitle';
import { useToday } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';
import { groupBy } from '../../utils/collections';

export function DocumentCoverageScreen({ route, navigation }: ScreenProps<'DocumentCoverage'>) {
  const scope = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const subtitle = useModuleSubtitle(scope);
  const query = usePagedQuery(api.endpoints.listDocumentCoverage, scope);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('documents.coverage.title')}
          subtitle={subtitle}
          accessory={<ModuleIllustration moduleKey={scope.moduleKey} size={44} />}
        />
      }
    >
      <QueryView query={query} skeleton={<ExpiryListSkeleton />}>
        {({ items, counts }) => (
          <GroupedList
            query={query}
            header={items.length > 0 && <CoverageSummary counts={counts} />}
            sections={groupBy(items, asset => asset.status).map(([status, assets]) => ({
              key: status,
              heading: {
                title: t(
                  status === 'missing'
                    ? 'documents.coverage.missing'
                    : `documents.expiry.statuses.${status}`,
                ),
              },
              items: assets,
            }))}
            renderItem={asset => <CoverageRow asset={asset} scope={scope} today={today} />}
            empty={
              <EmptyState
                illustration="assets"
                title={t('documents.coverage.emptyTitle')}
                message={t('documents.coverage.emptyMessage')}
                action={{
                  label: t('assets.add'),
                  onPress: () => navigation.navigate('AssetEdit', scope),
                }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
