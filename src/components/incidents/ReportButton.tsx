import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { FloatingButton } from '../common/FloatingButton';

/** Opens the incident form for `parkId`, or else for the selected park. */
export function ReportButton({ parkId }: { parkId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useMembership().parks.length === 0) {
    return null;
  }
  return (
    <FloatingButton
      icon="alert-plus-outline"
      label={t('incidents.report')}
      onPress={() => navigation.navigate('IncidentReport', { parkId })}
    />
  );
}
