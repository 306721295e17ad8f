import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

/** For admins. Renders nothing unless a deleted park has left closed incidents. */
export function DeletedParkIncidentsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useApiQuery(api.endpoints.listIncidents, { isParkDeleted: true, limit: 1 });
  if (!data?.items.length) {
    return null;
  }
  return (
    <Card>
      <ListRow
        title={t('parks.deletedParkIncidents.title')}
        subtitle={t('parks.deletedParkIncidents.subtitle')}
        leading={<IconTile icon="archive-outline" />}
        onPress={() => navigation.navigate('IncidentList', { isParkDeleted: true })}
      />
    </Card>
  );
}
