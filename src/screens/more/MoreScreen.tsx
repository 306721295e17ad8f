import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeading } from '../../components/common/SectionHeading';
import { TabHeader } from '../../components/common/TabHeader';
import { ParkSwitcher } from '../../components/parks/ParkSwitcher';
import { useMembership } from '../../hooks/useMembership';
import { formatWrappableEmail } from '../../utils/text';

const SECTIONS = [
  {
    key: 'records',
    tone: 'primary',
    links: [
      { route: 'Documents', icon: 'file-lock-outline', isManagerOnly: false },
      { route: 'RiskAssessments', icon: 'shield-alert-outline', isManagerOnly: false },
      { route: 'Training', icon: 'school-outline', isManagerOnly: false },
      { route: 'Reports', icon: 'file-chart-outline', isManagerOnly: true },
    ],
  },
  {
    key: 'organisation',
    tone: 'success',
    links: [
      { route: 'Team', icon: 'account-group-outline', isManagerOnly: false },
      { route: 'Parks', icon: 'pine-tree', isManagerOnly: true },
      { route: 'AuditLog', icon: 'history', isManagerOnly: true },
    ],
  },
  {
    key: 'help',
    tone: 'neutral',
    links: [
      { route: 'Support', icon: 'lifebuoy', isManagerOnly: false },
      { route: 'Sync', icon: 'cloud-sync-outline', isManagerOnly: false },
      { route: 'Settings', icon: 'cog-outline', isManagerOnly: false },
    ],
  },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, organisation, isManager } = useMembership();

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.more')}
          overline={organisation.name}
          accessory={<ParkSwitcher />}
        />
      }
    >
      <ScrollContent>
        <Card>
          <ListRow
            title={member.displayName}
            subtitle={formatWrappableEmail(member.email ?? '')}
            leading={<Avatar name={member.displayName} size={48} />}
            badge={<Badge tone="primary" label={t(`common.roles.${member.role}`)} />}
            onPress={() => navigation.navigate('Settings')}
          />
        </Card>
        {SECTIONS.map(({ key, tone, links }) => (
          <Fragment key={key}>
            <SectionHeading title={t(`more.sections.${key}`)} />
            <RowGroup>
              {links
                .filter(link => isManager || !link.isManagerOnly)
                .map(({ route, icon }) => (
                  <ListRow
                    key={route}
                    title={t(`more.links.${route}.title`)}
                    subtitle={t(`more.links.${route}.subtitle`)}
                    leading={<IconTile icon={icon} tone={tone} />}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
}
