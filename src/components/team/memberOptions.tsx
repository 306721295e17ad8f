import type { Member } from '../../api/generatedApi';
import { t } from '../../i18n';
import { Avatar } from '../common/Avatar';
import type { Option } from '../common/OptionRow';

export function toMemberOption(
  member: Pick<Member, 'id' | 'displayName' | 'role'>,
): Option<string> {
  return {
    value: member.id,
    label: member.displayName,
    description: t(`common.roles.${member.role}`),
    leading: <Avatar name={member.displayName} size={44} />,
  };
}
