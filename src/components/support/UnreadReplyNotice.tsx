import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';
import { useSupportTickets } from './useSupportTickets';

/** Links to the most recently active request that has an unread reply. Null if there is none. */
export function UnreadReplyNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ticket = useSupportTickets().data?.items.find(({ hasUnreadReply }) => hasUnreadReply);
  if (!ticket) {
    return null;
  }
  return (
    <Notice
      icon="message-reply-text-outline"
      title={t('support.unreadReply.title')}
      message={ticket.subject}
      action={{
        label: t('support.unreadReply.action'),
        onPress: () => navigation.navigate('SupportTicket', { ticketId: ticket.id }),
      }}
    />
  );
}
