import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { SectionHeading } from '../common/SectionHeading';

export function ParkListHeading({ parkCount }: { parkCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useMembership();
  const addAction = {
    label: t('dashboard.addPark'),
    onPress: () => navigation.navigate('ParkEdit'),
  };
  return (
    <SectionHeading
      title={t('dashboard.yourParks', { count: parkCount })}
      action={isAdmin ? addAction : undefined}
    />
  );
}
