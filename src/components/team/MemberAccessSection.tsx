import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { formatParkNames, getAssignedParks } from './memberText';
import { ROLE_ICONS } from './roles';

export function MemberAccessSection({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { parks, isAdmin } = useMembership();
  const assignedParks = getAssignedParks(member, parks);
  const parkIcon = <IconTile icon="pine-tree" tone="success" />;
  const editAction = {
    label: t('team.edit.action'),
    onPress: () => navigation.navigate('MemberEdit', { member }),
  };

  return (
    <>
      <SectionHeading title={t('team.edit.title')} action={isAdmin ? editAction : undefined} />
      <RowGroup>
        <ListRow
          title={t(`common.roles.${member.role}`)}
          subtitle={t(`team.roleDescriptions.${member.role}`)}
          leading={<IconTile icon={ROLE_ICONS[member.role]} tone="primary" />}
        />
        {member.role === 'admin' ? (
          <ListRow
            title={t('common.allParks')}
            subtitle={t('team.detail.reminders', { parks: formatParkNames(assignedParks) })}
            leading={parkIcon}
          />
        ) : (
          assignedParks.map(park => (
            <ListRow key={park.id} title={park.name} subtitle={park.postcode} leading={parkIcon} />
          ))
        )}
      </RowGroup>
      {member.role !== 'admin' && assignedParks.length === 0 && (
        <Notice tone="warning" message={t('team.detail.noParks')} />
      )}
    </>
  );
}
