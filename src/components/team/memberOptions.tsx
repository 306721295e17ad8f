import type { Member } from '../../api/generatedApi';
import { t } from '../../i18n';
import { Avatar } from '../common/Avatar';
import { IconTile } from '../common/IconTile';
import type { Option } from '../common/OptionRow';

type MemberSummary = Pick<Member, 'id' | 'displayName' | 'role'>;

export function toMemberOption(member: MemberSummary): Option<string> {
  return {
    value: member.id,
    label: member.displayName,
    description: t(`common.roles.${member.role}`),
    leading: <Avatar name={member.displayName} size={44} />,
  };
}

/** The first option, whose value is null, leaves the work unassigned. */
export function toAssigneeOptions(members: MemberSummary[]): Option<string | null>[] {
  const unassignedOption = {
    value: null,
    label: t('team.assignee.unassigned'),
    description: t('team.assignee.unassignedHint'),
    leading: <IconTile icon="account-group-outline" />,
  };
  return [unassignedOption, ...members.map(toMemberOption)];
}
