import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ModuleKey } from '../../api/generatedApi';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Links to the starter library and to the park's closed periods. */
export function ScheduleLinks({ parkId, moduleKey }: { parkId: string; moduleKey?: ModuleKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={t('library.title')}
        subtitle={t('library.description')}
        leading={<IconTile icon="book-open-variant" tone="primary" />}
        onPress={() => navigation.navigate('StarterLibrary', { parkId, moduleKey })}
      />
      <ListRow
        title={t('closedPeriods.title')}
        subtitle={t('closedPeriods.description')}
        leading={<IconTile icon="snowflake" tone="primary" />}
        onPress={() => navigation.navigate('ClosedPeriods', { parkId })}
      />
    </RowGroup>
  );
}
