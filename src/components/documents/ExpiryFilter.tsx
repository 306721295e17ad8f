import { useTranslation } from 'react-i18next';
import type { ExpiryCounts, ExpiryStatus } from '../../api/generatedApi';
import { EXPIRY_STATUSES, EXPIRY_TONES } from '../../utils/expiry';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ChipBar } from '../common/ChipBar';
import { StatStrip } from '../common/StatStrip';

interface ExpiryFilterProps {
  counts: ExpiryCounts | undefined;
  selectedStatus: ExpiryStatus | undefined;
  onSelect(status: ExpiryStatus | undefined): void;
}

/** Three figures, or chips without `counts`. Each switches its filter on and off. */
export function ExpiryFilter({ counts, selectedStatus, onSelect }: ExpiryFilterProps) {
  const { t } = useTranslation();
  const getToggleProps = (status: ExpiryStatus) => ({
    label: t(`documents.expiry.statuses.${status}`),
    isSelected: status === selectedStatus,
    onPress: () => onSelect(status === selectedStatus ? undefined : status),
  });

  if (!counts) {
    return (
      <ChipBar>
        {EXPIRY_STATUSES.map(status => (
          <Chip key={status} {...getToggleProps(status)} />
        ))}
      </ChipBar>
    );
  }
  return (
    <Card>
      <StatStrip
        stats={EXPIRY_STATUSES.map(status => ({
          ...getToggleProps(status),
          value: counts[status],
          tone: EXPIRY_TONES[status],
        }))}
      />
    </Card>
  );
}
