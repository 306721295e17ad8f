import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { FormLoader } from '../../components/form/FormLoader';
import { StarterForm } from '../../components/library/StarterForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAssets } from '../../hooks/useAssets';
import type { ScreenProps } from '../../navigation/types';

export function StarterPreviewScreen({ route }: ScreenProps<'StarterPreview'>) {
  const { parkId, moduleKey, starterKey } = route.params;
  const { t } = useTranslation();
  const libraryQuery = useApiQuery(api.endpoints.listStarterTemplates, { moduleKey });
  const assetsQuery = useAssets(parkId, moduleKey);
  const starterQuery = {
    ...libraryQuery,
    data: libraryQuery.data?.items.find(starter => starter.key === starterKey),
  };

  return (
    <FormLoader query={starterQuery} title={t('library.title')}>
      {starter => (
        <FormLoader query={assetsQuery} title={starter.title}>
          {assets => (
            // The key resets the default selection when an asset is added from this screen.
            <StarterForm key={assets.length} parkId={parkId} starter={starter} assets={assets} />
          )}
        </FormLoader>
      )}
    </FormLoader>
  );
}
