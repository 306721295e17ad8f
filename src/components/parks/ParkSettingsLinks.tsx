import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Park } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { formatModuleCount } from './formatModuleCount';

export function ParkSettingsLinks({ park }: { park: Park }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useMembership();
  const params = { parkId: park.id };
  return (
    <RowGroup>
      {isAdmin && (
        <ListRow
          title={t('parks.links.modules')}
          subtitle={formatModuleCount(park)}
          leading={<IconTile icon="tune" tone="primary" />}
          onPress={() => navigation.navigate('ModuleSettings', params)}
        />
      )}
      <ListRow
        title={t('parks.links.setup')}
        subtitle={t('parks.links.setupHint')}
        leading={<IconTile icon="clipboard-plus-outline" tone="primary" />}
        onPress={() => navigation.navigate('ParkSetup', params)}
      />
      <ListRow
        title={t('closedPeriods.title')}
        subtitle={t('closedPeriods.description')}
        leading={<IconTile icon="snowflake" tone="primary" />}
        onPress={() => navigation.navigate('ClosedPeriods', params)}
      />
    </RowGroup>
  );
}
