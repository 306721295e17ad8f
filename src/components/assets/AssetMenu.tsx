import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type Asset, useDeleteAssetMutation, useUpdateAssetMutation } from '../../api/generatedApi';
import { useSheet } from '../../hooks/useSheet';
import { showSuccessToast } from '../../utils/toast';
import { ActionMenu } from '../common/ActionMenu';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

/** A manager's header actions for `asset`. */
export function AssetMenu({ asset }: { asset: Asset }) {
  const { id: assetId, parkId, moduleKey, name } = asset;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deactivationSheet = useSheet();
  const deletionSheet = useSheet();
  const [updateAsset] = useUpdateAssetMutation();
  const [deleteAsset] = useDeleteAssetMutation();

  function handleDeleted() {
    showSuccessToast(t('assets.detail.deleted', { name }));
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('assets.edit')}
        onPress={() => navigation.navigate('AssetEdit', { assetId })}
      />
      <ActionMenu
        title={name}
        actions={[
          {
            label: t('assets.detail.schedule'),
            icon: 'calendar-sync-outline',
            onPress: () => navigation.navigate('Templates', { parkId, moduleKey }),
          },
          {
            label: t('assets.detail.createReport'),
            icon: 'file-chart-outline',
            onPress: () => navigation.navigate('Reports', { parkId, moduleKey, assetId }),
          },
          asset.active && {
            label: t('assets.detail.takeOutOfService'),
            icon: 'pause-circle-outline',
            onPress: deactivationSheet.open,
          },
          {
            label: t('assets.detail.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deletionSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        sheet={deactivationSheet}
        tone="primary"
        icon="pause-circle-outline"
        title={t('assets.detail.takeOutOfServiceTitle', { name })}
        message={t('assets.detail.takeOutOfServiceMessage')}
        confirmLabel={t('assets.detail.takeOutOfService')}
        onConfirm={() => updateAsset({ id: assetId, body: { active: false } }).unwrap()}
        onConfirmed={() => showSuccessToast(t('assets.detail.takenOutOfService', { name }))}
      />
      <ConfirmSheet
        sheet={deletionSheet}
        title={t('assets.detail.deleteTitle', { name })}
        message={t('assets.detail.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => deleteAsset({ id: assetId }).unwrap()}
        onConfirmed={handleDeleted}
      />
    </>
  );
}
