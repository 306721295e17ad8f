import { useTranslation } from 'react-i18next';
import type { Asset } from '../../api/generatedApi';
import { describeAsset } from '../../utils/assets';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { AssetThumbnail } from './AssetThumbnail';

export function AssetRow({ asset, onPress }: { asset: Asset; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={asset.name}
      subtitle={describeAsset(asset)}
      leading={<AssetThumbnail asset={asset} />}
      badge={!asset.active && <Badge tone="warning" label={t('assets.outOfService')} />}
      onPress={onPress}
    />
  );
}
