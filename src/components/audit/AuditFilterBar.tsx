import { useTranslation } from 'react-i18next';
import { api, type ListAuditEventsApiArg } from '../../api/generatedApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { Avatar } from '../common/Avatar';
import { Chip } from '../common/Chip';
import { ChipBar } from '../common/ChipBar';
import { IconTile } from '../common/IconTile';
import { MenuChip } from '../common/MenuChip';

export type AuditFilters = Pick<ListAuditEventsApiArg, 'actorId' | 'action'>;

interface AuditFilterBarProps {
  filters: AuditFilters;
  onChange(filters: AuditFilters): void;
}

export function AuditFilterBar({ filters, onChange }: AuditFilterBarProps) {
  const { t } = useTranslation();
  const actors = useApiQuery(api.endpoints.listAuditActors, undefined).data?.items ?? [];
  return (
    <ChipBar>
      <MenuChip
        label={t('audit.filters.person')}
        anyLabel={t('audit.filters.anyPerson')}
        anyLeading={<IconTile icon="account-group-outline" />}
        options={actors.map(({ id, displayName, isRemoved }) => ({
          value: id,
          label: displayName,
          description: isRemoved ? t('audit.filters.removedPerson') : undefined,
          leading: <Avatar name={displayName} size={44} />,
        }))}
        value={filters.actorId}
        onChange={actorId => onChange({ ...filters, actorId })}
      />
      {(['deleted', 'exported'] as const).map(action => (
        <Chip
          key={action}
          label={t(`audit.filters.${action}`)}
          isSelected={filters.action === action}
          onPress={() =>
            onChange({ ...filters, action: filters.action === action ? undefined : action })
          }
        />
      ))}
    </ChipBar>
  );
}
