import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Asset } from '../../api/generatedApi';
import { useModuleTemplates } from '../../hooks/useModuleTemplates';
import { Notice } from '../common/Notice';

/** Warns a manager that no template lists `asset`. Otherwise renders nothing. */
export function NoChecksNotice({ asset }: { asset: Asset }) {
  const { id: assetId, parkId, moduleKey } = asset;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const templates = useModuleTemplates(parkId, moduleKey).data?.items;
  if (!templates || templates.some(template => template.assetIds.includes(assetId))) {
    return null;
  }
  const hasPerAssetTemplate = templates.some(template => template.assetIds.length > 0);
  return (
    <Notice
      tone="warning"
      message={t('assets.detail.noChecksNotice')}
      action={{
        label: t('assets.detail.chooseChecks'),
        onPress: () =>
          hasPerAssetTemplate
            ? navigation.navigate('AssetEdit', { assetId })
            : navigation.navigate('Templates', { parkId, moduleKey }),
      }}
    />
  );
}
