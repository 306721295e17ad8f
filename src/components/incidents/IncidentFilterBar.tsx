import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { Chip } from '../common/Chip';
import { ChipBar } from '../common/ChipBar';
import { MenuChip } from '../common/MenuChip';
import type { IncidentFilters } from './incidentFilters';
import { SEVERITY_OPTIONS, TYPE_OPTIONS } from './incidentOptions';

const STATUS_FILTERS = ['notClosed', 'open', 'investigating', 'closed'] as const;

interface IncidentFilterBarProps {
  filters: IncidentFilters;
  onChange(changes: IncidentFilters): void;
}

export function IncidentFilterBar({ filters, onChange }: IncidentFilterBarProps) {
  const { t } = useTranslation();
  const { isAdmin } = useMembership();
  return (
    <ChipBar>
      <MenuChip<(typeof STATUS_FILTERS)[number]>
        label={t('incidents.list.status')}
        anyLabel={t('incidents.list.anyStatus')}
        options={STATUS_FILTERS.map(value => ({ value, label: t(`incidents.statuses.${value}`) }))}
        value={filters.isOpen ? 'notClosed' : filters.status}
        onChange={status =>
          onChange(
            status === 'notClosed'
              ? { isOpen: true, status: undefined }
              : { isOpen: undefined, status },
          )
        }
      />
      <MenuChip
        label={t('incidents.list.type')}
        anyLabel={t('incidents.list.anyType')}
        options={TYPE_OPTIONS}
        value={filters.type}
        onChange={type => onChange({ type })}
      />
      <MenuChip
        label={t('incidents.fields.severity')}
        anyLabel={t('incidents.list.anySeverity')}
        options={SEVERITY_OPTIONS}
        value={filters.severity}
        onChange={severity => onChange({ severity })}
      />
      <Chip
        label={t('incidents.riddor.name')}
        isSelected={filters.riddor === true}
        onPress={() => onChange({ riddor: filters.riddor ? undefined : true })}
      />
      {isAdmin && (
        <Chip
          label={t('incidents.deletedParks')}
          isSelected={filters.isParkDeleted === true}
          onPress={() => onChange({ isParkDeleted: filters.isParkDeleted ? undefined : true })}
        />
      )}
    </ChipBar>
  );
}
