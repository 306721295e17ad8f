import { useTranslation } from 'react-i18next';
import type { ExpiryCounts } from '../../api/generatedApi';
import { EXPIRY_STATUSES, EXPIRY_TONES } from '../../utils/expiry';
import { Card } from '../common/Card';
import { StatStrip } from '../common/StatStrip';
import type { ExpiryFilterProps } from './ExpiryChips';

interface ExpiryStatsProps extends ExpiryFilterProps {
  counts: ExpiryCounts;
}

/** Three figures, each of which switches its filter on and off. */
export function ExpiryStats({ counts, selectedStatus, onSelect }: ExpiryStatsProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <StatStrip
        stats={EXPIRY_STATUSES.map(status => ({
          label: t(`documents.expiry.statuses.${status}`),
          value: counts[status],
          tone: EXPIRY_TONES[status],
          isSelected: status === selectedStatus,
          onPress: () => onSelect(status === selectedStatus ? undefined : status),
        }))}
      />
    </Card>
  );
}
