import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { AssetActions } from '../../components/assets/AssetActions';
import { AssetSummaryCard } from '../../components/assets/AssetSummaryCard';
import { OutOfServiceNotice } from '../../components/assets/OutOfServiceNotice';
import { DetailSkeleton } from '../../components/common/DetailSkeleton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMembership } from '../../hooks/useMembership';
import { useModuleSubtitle } from '../../hooks/useModuleSubtitle';
import type { ScreenProps } from '../../navigation/types';

export function AssetDetailScreen({ route }: ScreenProps<'AssetDetail'>) {
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const query = useApiQuery(api.endpoints.getAsset, { id: route.params.assetId });
  const subtitle = useModuleSubtitle(query.data);

  return (
    <Screen
      header={
        <ScreenHeader
          title={query.data?.name ?? t('assets.asset')}
          subtitle={subtitle}
          actions={isManager && query.data && <AssetActions asset={query.data} />}
        />
      }
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {asset => (
          <ScrollContent onRefresh={query.refetch}>
            <AssetSummaryCard asset={asset} />
            {!asset.active && <OutOfServiceNotice asset={asset} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
