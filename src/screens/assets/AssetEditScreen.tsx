import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { AssetForm } from '../../components/assets/AssetForm';
import { FormLoader } from '../../components/form/FormLoader';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';

export function AssetEditScreen({ navigation, route: { params } }: ScreenProps<'AssetEdit'>) {
  const { t } = useTranslation();
  const isEditing = 'assetId' in params;
  const query = useApiQuery(api.endpoints.getAsset, isEditing ? { id: params.assetId } : skipToken);

  /** Also closes the asset's detail if that lies between the module screen and this one. */
  function returnToModule() {
    const [previousRoute] = navigation.getState().routes.slice(-2);
    navigation.pop(previousRoute?.name === 'AssetDetail' ? 2 : 1);
  }

  if (!isEditing) {
    return <AssetForm {...params} onSaved={returnToModule} />;
  }
  return (
    <FormLoader query={query} title={t('assets.edit')}>
      {asset => (
        <AssetForm
          parkId={asset.parkId}
          moduleKey={asset.moduleKey}
          asset={asset}
          onSaved={returnToModule}
        />
      )}
    </FormLoader>
  );
}
