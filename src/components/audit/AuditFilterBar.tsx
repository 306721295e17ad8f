import { useTranslation } from 'react-i18next';
import type { AuditActor, ListAuditEventsApiArg } from '../../api/generatedApi';
import { useSheet } from '../../hooks/useSheet';
import { Chip } from '../common/Chip';
import { ChipBar } from '../common/ChipBar';
import { Sheet } from '../common/Sheet';
import { ActorPicker } from './ActorPicker';

export type AuditFilters = { actor?: AuditActor; action?: ListAuditEventsApiArg['action'] };

interface AuditFilterBarProps {
  filters: AuditFilters;
  onChange(filters: AuditFilters): void;
}

export function AuditFilterBar({ filters, onChange }: AuditFilterBarProps) {
  const { t } = useTranslation();
  const sheet = useSheet();

  function selectActor(actor: AuditActor | undefined) {
    sheet.close();
    onChange({ ...filters, actor });
  }

  return (
    <ChipBar>
      <Chip
        hasMenu
        label={filters.actor?.displayName ?? t('audit.filters.person')}
        isSelected={filters.actor !== undefined}
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} title={t('audit.filters.person')} isScrollable={false}>
        <ActorPicker selectedId={filters.actor?.id} onSelect={selectActor} />
      </Sheet>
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
