import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../../api/generatedApi';
import { describeAsset } from '../../../utils/assets';
import { joinDetails, matchesSearch } from '../../../utils/text';
import { AssetThumbnail } from '../../assets/AssetThumbnail';
import { GroupedList } from '../../common/GroupedList';
import { ListControls } from '../../common/ListControls';
import { ListRow } from '../../common/ListRow';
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
        renderItem={asset => (
          <ListRow
            title={asset.name}
            subtitle={describeAsset(asset)}
            leading={<AssetThumbnail asset={asset} />}
            onPress={() => onChoose(asset.id)}
          />
        )}
        empty={<NoResults />}
      />
    </>
  );
}
