import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AssetCoverage } from '../../api/generatedApi';
import type { ModuleScope } from '../../navigation/DashboardNavigator';
import { describeExpiry } from '../../utils/expiry';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { CATEGORY_ICONS } from './categories';
import { ExpiryBadge } from './ExpiryBadge';

interface CoverageRowProps {
  asset: AssetCoverage;
  scope: ModuleScope;
  today: string;
}

/** Opens the asset's certificate, or the upload form if it has none. */
export function CoverageRow({ asset, scope, today }: CoverageRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentId, expiresOn } = asset;
  if (!documentId) {
    return (
      <ListRow
        title={asset.name}
        subtitle={asset.type}
        leading={<IconTile icon="file-question-outline" tone="danger" />}
        badge={<Badge tone="primary" icon="upload" label={t('documents.upload')} />}
        onPress={() => navigation.navigate('DocumentUpload', { ...scope, assetId: asset.id })}
      />
    );
  }
  return (
    <ListRow
      title={asset.name}
      subtitle={describeExpiry(expiresOn, today)}
      leading={<IconTile icon={CATEGORY_ICONS.certificate} />}
      badge={<ExpiryBadge expiresOn={expiresOn} today={today} />}
      onPress={() => navigation.navigate('DocumentDetail', { documentId })}
    />
  );
}
