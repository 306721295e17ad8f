import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../api/generatedApi';
import { useAssets } from '../../hooks/useAssets';
import { useMembership } from '../../hooks/useMembership';
import type { ModuleScope } from '../../navigation/DashboardNavigator';
import { describeAsset } from '../../utils/assets';
import { matchesSearch } from '../../utils/search';
import { FloatingButton } from '../common/FloatingButton';
import { GroupedList, type ListSection } from '../common/GroupedList';
import { NoResults } from '../common/NoResults';
import { QueryView } from '../common/QueryView';
import { SearchField } from '../common/SearchField';
import { AssetRow } from './AssetRow';
import { NoAssets } from './NoAssets';

const MIN_SEARCHABLE_ASSET_COUNT = 8;

export function ModuleAssetsTab(scope: ModuleScope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const query = useAssets(scope.parkId, scope.moduleKey);
  const [searchText, setSearchText] = useState('');
  const hasAddButton = isManager && Boolean(query.data?.length);
  const batchAction = {
    label: t('assets.addSeveral'),
    onPress: () => navigation.navigate('AssetBatch', scope),
  };

  function toSection(assets: Asset[]): ListSection<Asset> {
    const items = assets.filter(asset =>
      matchesSearch(`${asset.name} ${describeAsset(asset)}`, searchText),
    );
    const title = t('assets.count', { count: items.length });
    return {
      key: 'assets',
      items,
      heading: { title, action: isManager ? batchAction : undefined },
    };
  }

  return (
    <>
      <QueryView query={query}>
        {assets => (
          <GroupedList
            query={query}
            sections={[toSection(assets)]}
            renderItem={asset => (
              <AssetRow
                asset={asset}
                onPress={() => navigation.navigate('AssetDetail', { assetId: asset.id })}
              />
            )}
            header={
              (assets.length >= MIN_SEARCHABLE_ASSET_COUNT || searchText !== '') && (
                <SearchField
                  label={t('assets.search')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              )
            }
            empty={
              assets.length > 0 ? (
                <NoResults onClear={() => setSearchText('')} />
              ) : (
                <NoAssets {...scope} />
              )
            }
            hasFloatingButton={hasAddButton}
          />
        )}
      </QueryView>
      {hasAddButton && (
        <FloatingButton
          icon="plus"
          label={t('assets.add')}
          onPress={() => navigation.navigate('AssetEdit', scope)}
        />
      )}
    </>
  );
}
