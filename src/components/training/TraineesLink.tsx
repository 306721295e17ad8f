import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function TraineesLink({ parkId }: { parkId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { totalCount = 0, untrainedCount = 0 } =
    usePagedQuery(api.endpoints.listTrainees, { parkId }).data ?? {};
  return (
    <Card>
      <ListRow
        title={t('training.people.title')}
        subtitle={joinDetails(
          totalCount > 0 && t('training.people.count', { count: totalCount }),
          untrainedCount > 0 && t('training.people.untrainedCount', { count: untrainedCount }),
        )}
        leading={<IconTile icon="account-group-outline" tone="primary" />}
        onPress={() => navigation.navigate('Trainees', { parkId })}
      />
    </Card>
  );
}
