import { useTranslation } from 'react-i18next';
import { SearchableScreen } from '../../components/common/SearchableScreen';
import { AssessmentList } from '../../components/risk/AssessmentList';
import { usePark } from '../../hooks/useMembership';
import { useSelectedPark } from '../../hooks/useSelectedPark';
import type { ScreenProps } from '../../navigation/types';

export function RiskAssessmentsScreen({ route }: ScreenProps<'RiskAssessments'>) {
  const { t } = useTranslation();
  const routePark = usePark(route.params?.parkId);
  const selectedPark = useSelectedPark();

  return (
    <SearchableScreen
      title={t('risk.title')}
      subtitle={routePark?.name}
      searchLabel={t('risk.search')}
    >
      {search => <AssessmentList parkId={(routePark ?? selectedPark)?.id} search={search} />}
    </SearchableScreen>
  );
}
