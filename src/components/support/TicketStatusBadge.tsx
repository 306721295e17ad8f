import { useTranslation } from 'react-i18next';
import type { SupportTicket } from '../../api/generatedApi';
import { Badge } from '../common/Badge';

const TONES = { open: 'primary', closed: 'neutral', newReply: 'success' } as const;

export function TicketStatusBadge({ status }: { status: SupportTicket['status'] | 'newReply' }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`support.status.${status}`)} />;
}
