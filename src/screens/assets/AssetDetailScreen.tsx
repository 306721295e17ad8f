import { useTranslation } from 'react-i18next';
import { AssetMenu } from '../../components/assets/AssetMenu';
import { AssetSummaryCard } from '../../components/assets/AssetSummaryCard';
import { NoChecksNotice } from '../../components/assets/NoChecksNotice';
import { OutOfServiceNotice } from '../../components/assets/OutOfServiceNotice';
import { AssetReadingsSection } from '../../components/checks/AssetReadingsSection';
import { AssetRecordsSection } from '../../components/checks/AssetRecordsSection';
import { AssetTasksSection } from '../../components/checks/AssetTasksSection';
import { DetailSkeleton } from '../../components/common/DetailSkeleton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { AssetDocumentsSection } from '../../components/documents/AssetDocumentsSection';
import { AssetJobsSection } from '../../components/jobs/AssetJobsSection';
import { useAsset } from '../../hooks/useAssets';
import { useMembership } from '../../hooks/useMembership';
import { useModuleSubtitle } from '../../hooks/useModuleSubtitle';
import { useTagRefresh } from '../../hooks/useTagRefresh';
import type { ScreenProps } from '../../navigation/types';

export function AssetDetailScreen({ route }: ScreenProps<'AssetDetail'>) {
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const query = useAsset(route.params.assetId);
  const refreshSections = useTagRefresh(query, ['Tasks', 'CheckRecords', 'Jobs', 'Documents']);
  const subtitle = useModuleSubtitle(query.data);

  return (
    <Screen
      header={
        <ScreenHeader
          title={query.data?.name ?? t('assets.asset')}
          subtitle={subtitle}
          actions={isManager && query.data && <AssetMenu asset={query.data} />}
        />
      }
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {asset => (
          <ScrollContent onRefresh={refreshSections}>
            <AssetSummaryCard asset={asset} />
            {!asset.active && <OutOfServiceNotice asset={asset} />}
            {asset.active && isManager && <NoChecksNotice asset={asset} />}
            <AssetTasksSection asset={asset} />
            <AssetReadingsSection asset={asset} />
            <AssetRecordsSection asset={asset} />
            <AssetJobsSection asset={asset} />
            <AssetDocumentsSection asset={asset} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
