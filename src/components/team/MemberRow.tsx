import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../api/generatedApi';
import { useMembership } from '../../hooks/useMembership';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { MemberStatusBadge } from './MemberStatusBadge';
import { formatParkNames, getAssignedParks } from './memberText';

export function MemberRow({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member: ownMember, parks } = useMembership();
  const { id, displayName, role, status } = member;
  const parkNames =
    role === 'admin' ? t('common.allParks') : formatParkNames(getAssignedParks(member, parks));
  return (
    <ListRow
      title={id === ownMember.id ? t('team.you', { name: displayName }) : displayName}
      subtitle={joinDetails(t(`common.roles.${role}`), parkNames)}
      leading={<Avatar name={displayName} size={44} />}
      badge={status !== 'active' && <MemberStatusBadge status={status} />}
      onPress={() => navigation.navigate('MemberDetail', { memberId: id })}
    />
  );
}
