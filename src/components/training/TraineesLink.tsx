import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { useAllPages } from '../../hooks/useAllPages';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { countCourses } from './trainees';

export function TraineesLink({ parkId }: { parkId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trainees = useAllPages(api.endpoints.listTrainees, { parkId }).data?.items ?? [];
  const untrainedCount = trainees.filter(trainee => countCourses(trainee) === 0).length;
  return (
    <Card>
      <ListRow
        title={t('training.people.title')}
        subtitle={joinDetails(
          trainees.length > 0 && t('training.people.count', { count: trainees.length }),
          untrainedCount > 0 && t('training.people.untrainedCount', { count: untrainedCount }),
        )}
        leading={<IconTile icon="account-group-outline" tone="primary" />}
        onPress={() => navigation.navigate('Trainees', { parkId })}
      />
    </Card>
  );
}
