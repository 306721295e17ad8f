import { useTranslation } from 'react-i18next';
import type { OutboxItem } from '../../sync/types';
import { Badge } from '../common/Badge';

/** Marks a row whose record has not reached the server. */
export function SyncBadge({ item }: { item: Pick<OutboxItem, 'status'> }) {
  const { t } = useTranslation();
  switch (item.status) {
    case 'waiting':
      return <Badge icon="cloud-upload-outline" label={t('sync.states.waiting')} />;
    case 'refused':
      return <Badge tone="danger" icon="alert-circle" label={t('sync.states.refused')} />;
    case 'sent':
      return null;
  }
}
