import { useTranslation } from 'react-i18next';
import type { ListCheckRecordsApiArg, ModuleKey } from '../../../api/generatedApi';
import { useParkWork } from '../../../hooks/useParkWork';
import { Chip } from '../../common/Chip';
import { ChipBar } from '../../common/ChipBar';
import { ListControls } from '../../common/ListControls';
import { MenuChip } from '../../common/MenuChip';

const PERIOD_DAY_COUNTS = [7, 14, 30, 90];

export type RecordFilter = Pick<ListCheckRecordsApiArg, 'assetId' | 'isFailedOnly' | 'dayCount'>;

interface RecordFilterBarProps {
  parkId: string;
  moduleKey: ModuleKey;
  filter: RecordFilter;
  onChange(filter: RecordFilter): void;
}

export function RecordFilterBar({ parkId, moduleKey, filter, onChange }: RecordFilterBarProps) {
  const { t } = useTranslation();
  const assetOptions = (useParkWork(parkId).data?.assets ?? [])
    .filter(asset => asset.moduleKey === moduleKey)
    .map(asset => ({ value: asset.id, label: asset.name }));
  return (
    <ListControls>
      <ChipBar>
        {assetOptions.length > 0 && (
          <MenuChip
            label={t('records.filters.asset')}
            anyLabel={t('records.filters.anyAsset')}
            options={assetOptions}
            value={filter.assetId}
            onChange={assetId => onChange({ ...filter, assetId })}
          />
        )}
        <Chip
          label={t('records.filters.failedOnly')}
          isSelected={Boolean(filter.isFailedOnly)}
          onPress={() => onChange({ ...filter, isFailedOnly: !filter.isFailedOnly || undefined })}
        />
        <MenuChip
          label={t('records.filters.period')}
          anyLabel={t('records.filters.anyPeriod')}
          options={PERIOD_DAY_COUNTS.map(count => ({
            value: count,
            label: t('records.filters.lastDays', { count }),
          }))}
          value={filter.dayCount}
          onChange={dayCount => onChange({ ...filter, dayCount })}
        />
      </ChipBar>
    </ListControls>
  );
}
