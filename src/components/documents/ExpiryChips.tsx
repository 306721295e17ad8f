import { useTranslation } from 'react-i18next';
import type { ExpiryStatus } from '../../api/generatedApi';
import { EXPIRY_STATUSES } from '../../utils/expiry';
import { Chip } from '../common/Chip';

export interface ExpiryFilterProps {
  selectedStatus: ExpiryStatus | undefined;
  onSelect(status: ExpiryStatus | undefined): void;
}

/** Replaces ExpiryStats during a search, which has no totals. Place it inside a ChipBar. */
export function ExpiryChips({ selectedStatus, onSelect }: ExpiryFilterProps) {
  const { t } = useTranslation();
  return EXPIRY_STATUSES.map(status => (
    <Chip
      key={status}
      label={t(`documents.expiry.statuses.${status}`)}
      isSelected={status === selectedStatus}
      onPress={() => onSelect(status === selectedStatus ? undefined : status)}
    />
  ));
}
