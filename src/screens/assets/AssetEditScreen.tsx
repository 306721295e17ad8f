import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { AssetForm } from '../../components/assets/AssetForm';
import { DetailSkeleton } from '../../components/common/DetailSkeleton';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';

export function AssetEditScreen({ navigation, route: { params } }: ScreenProps<'AssetEdit'>) {
  const { t } = useTranslation();
  const query = useApiQuery(
    api.endpoints.getAsset,
    'assetId' in params ? { id: params.assetId } : skipToken,
  );
  const scope = 'assetId' in params ? query.data : params;

  /** Saving returns to the module screen, so it also closes the asset's detail. */
  function returnToModule() {
    const [previousRoute] = navigation.getState().routes.slice(-2);
    navigation.pop(previousRoute?.name === 'AssetDetail' ? 2 : 1);
  }

  if (scope) {
    return (
      <AssetForm
        parkId={scope.parkId}
        moduleKey={scope.moduleKey}
        asset={query.data}
        onSaved={returnToModule}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader exit="close" title={t('assets.edit')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
