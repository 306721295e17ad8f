import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';

export function MemberStatusBadge({ status }: { status: 'invited' | 'removed' }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={status === 'invited' ? 'warning' : 'neutral'}
      label={t(`team.statuses.${status}`)}
    />
  );
}
