import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ModuleScope } from '../../navigation/DashboardNavigator';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

const LINKS = [
  { moduleKey: 'maintenance', route: 'JobList', icon: 'wrench-outline' },
  { moduleKey: 'incidents', route: 'IncidentList', icon: 'alert-outline' },
  { moduleKey: 'risk', route: 'RiskAssessments', icon: 'shield-alert-outline' },
  { moduleKey: 'training', route: 'Training', icon: 'school-outline' },
] as const;

export function findListLink(moduleKey: ModuleScope['moduleKey']) {
  return LINKS.find(link => link.moduleKey === moduleKey);
}

/** Links a module to its own list of records. Renders nothing for a module that has none. */
export function ModuleListLink({ parkId, moduleKey }: ModuleScope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = findListLink(moduleKey);
  if (!link) {
    return null;
  }
  return (
    <Card>
      <ListRow
        title={t(`modules.links.${link.route}.title`)}
        subtitle={t(`modules.links.${link.route}.subtitle`)}
        leading={<IconTile icon={link.icon} tone="primary" />}
        onPress={() => navigation.navigate(link.route, { parkId })}
      />
    </Card>
  );
}
