import { useTranslation } from 'react-i18next';
import { type Asset, useUpdateAssetMutation } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMembership } from '../../hooks/useMembership';
import { showSuccessToast } from '../../utils/toast';
import { Notice } from '../common/Notice';

export function OutOfServiceNotice({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const { isManager } = useMembership();
  const [updateAsset] = useUpdateAssetMutation();
  const { run: activateAsset } = useAsyncAction(async () => {
    const { name } = await updateAsset({ id: asset.id, body: { active: true } }).unwrap();
    showSuccessToast(t('assets.detail.returnedToService', { name }));
  });
  return (
    <Notice
      tone="warning"
      message={t('assets.detail.outOfServiceNotice')}
      action={
        isManager
          ? { label: t('assets.detail.returnToService'), onPress: activateAsset }
          : undefined
      }
    />
  );
}
