import { useTranslation } from 'react-i18next';
import { SearchableScreen } from '../../components/common/SearchableScreen';
import { DocumentList } from '../../components/documents/DocumentList';
import { usePark } from '../../hooks/useMembership';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import type { ScreenProps } from '../../navigation/types';

export function DocumentsScreen({ route }: ScreenProps<'Documents'>) {
  const { t } = useTranslation();
  const routePark = usePark(route.params?.parkId);
  const selectedPark = useSelectedPark();
  return (
    <SearchableScreen
      title={t('documents.title')}
      subtitle={routePark?.name}
      searchLabel={t('documents.search')}
    >
      {search => (
        <DocumentList
          scope={{ parkId: (routePark ?? selectedPark)?.id }}
          search={search}
          initialStatus={route.params?.expiryStatus}
        />
      )}
    </SearchableScreen>
  );
}
