import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../api/generatedApi';
import { matchesSearch } from '../../../utils/search';
import { joinDetails } from '../../../utils/text';
import { AssetRow } from '../../assets/AssetRow';
import { GroupedList } from '../../common/GroupedList';
import { ListControls } from '../../common/ListControls';
import { NoResults } from '../../common/NoResults';
import { SearchField } from '../../common/SearchField';

interface AssetChooserProps {
  assets: Asset[];
  onChoose(assetId: string): void;
}

export function AssetChooser({ assets, onChoose }: AssetChooserProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const items = assets.filter(({ name, locationNote }) =>
    matchesSearch(joinDetails(name, locationNote), searchText),
  );
  return (
    <>
      <ListControls>
        <SearchField
          label={t('common.actions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ListControls>
      <GroupedList
        sections={[{ key: 'assets', heading: { title: t('checks.chooseAsset') }, items }]}
        renderItem={asset => <AssetRow asset={asset} onPress={() => onChoose(asset.id)} />}
        empty={<NoResults />}
      />
    </>
  );
}
