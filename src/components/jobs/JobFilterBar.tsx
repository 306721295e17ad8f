import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { Chip } from '../common/Chip';
import { ChipBar } from '../common/ChipBar';
import { MenuChip } from '../common/MenuChip';
import { PRIORITY_OPTIONS } from './jobForm';
import type { JobFilters } from './localJob';

const STATUSES = ['open', 'in_progress', 'done'] as const;

interface JobFilterBarProps {
  filters: JobFilters;
  onChange(changes: JobFilters): void;
}

export function JobFilterBar({ filters, onChange }: JobFilterBarProps) {
  const { t } = useTranslation();
  const { member } = useMembership();
  return (
    <ChipBar>
      <Chip
        label={t('jobs.list.mine')}
        isSelected={filters.assigneeId !== undefined}
        onPress={() => onChange({ assigneeId: filters.assigneeId ? undefined : member.id })}
      />
      <MenuChip
        label={t('jobs.list.status')}
        anyLabel={t('jobs.list.anyStatus')}
        options={STATUSES.map(value => ({ value, label: t(`jobs.statuses.${value}`) }))}
        value={filters.status}
        onChange={status => onChange({ status })}
      />
      <MenuChip
        label={t('jobs.list.priority')}
        anyLabel={t('jobs.list.anyPriority')}
        options={PRIORITY_OPTIONS}
        value={filters.priority}
        onChange={priority => onChange({ priority })}
      />
    </ChipBar>
  );
}
