import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import type { ButtonProps } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function NoParks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useMembership();
  const addAction: ButtonProps = {
    label: t('dashboard.noParks.action'),
    icon: 'plus',
    onPress: () => navigation.navigate('ParkEdit'),
  };
  return (
    <EmptyState
      illustration="parks"
      title={t('dashboard.noParks.title')}
      message={t(isAdmin ? 'dashboard.noParks.adminMessage' : 'dashboard.noParks.memberMessage')}
      action={isAdmin ? addAction : undefined}
    />
  );
}
