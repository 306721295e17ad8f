import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Asset } from '../../api/generatedApi';
import { useIsExtraCompact } from '../../hooks/useIsExtraCompact';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { InlineIcon } from '../common/InlineIcon';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';
import { PhotoGallery } from '../photos/PhotoGallery';

export function AssetSummaryCard({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const isExtraCompact = useIsExtraCompact();
  return (
    <Card className={clsx('p-4', isExtraCompact ? 'gap-2' : 'flex-row items-center gap-4')}>
      {asset.photoId ? (
        <PhotoGallery photoIds={[asset.photoId]} />
      ) : (
        <ModuleIllustration moduleKey={asset.moduleKey} size={80} />
      )}
      <View className={clsx('gap-1', !isExtraCompact && 'flex-1')}>
        <AppText color="foreground-muted">
          {t('assets.detail.typeLabel')} <AppText variant="bodyStrong">{asset.type}</AppText>
        </AppText>
        <View className="-ml-0.5 flex-row gap-1">
          <InlineIcon name="map-marker-outline" size={20} />
          <AppText selectable color="foreground-muted" className="flex-1">
            {asset.locationNote || t('assets.detail.noLocation')}
          </AppText>
        </View>
        <View className="mt-0.5 flex-row">
          {asset.active ? (
            <Badge tone="success" icon="check" label={t('assets.inService')} />
          ) : (
            <Badge tone="warning" icon="pause" label={t('assets.outOfService')} />
          )}
        </View>
      </View>
    </Card>
  );
}
