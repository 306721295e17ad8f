import { useNavigation } from '@react-navigation/native';
import type { SupportTicket } from '../../api/generatedApi';
import { formatRelativeDateTime } from '../../utils/time';
import { ListRow } from '../common/ListRow';
import { TicketStatusBadge } from './TicketStatusBadge';

export function TicketRow({ ticket, now }: { ticket: SupportTicket; now: Date }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={ticket.subject}
      subtitle={formatRelativeDateTime(ticket.lastMessageAt, now)}
      badge={<TicketStatusBadge status={ticket.hasUnreadReply ? 'newReply' : ticket.status} />}
      onPress={() => navigation.navigate('SupportTicket', { ticketId: ticket.id })}
    />
  );
}
