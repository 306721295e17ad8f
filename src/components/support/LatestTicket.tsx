import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SupportTicket } from '../../api/generatedApi';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/SectionHeading';
import { useRevealOnLayout } from '../form/useRevealOnLayout';
import { MessageList } from './MessageList';
import { TicketRow } from './TicketRow';

const MAX_MESSAGE_COUNT = 4;

interface LatestTicketProps {
  ticket: SupportTicket;
  now: Date;
  /** If set, the thread scrolls into view once laid out, then calls this. */
  onRevealed?(): void;
}

/** The last messages of the user's most recently active request. */
export function LatestTicket({ ticket, now, onRevealed }: LatestTicketProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const revealProps = useRevealOnLayout(onRevealed);
  const count = ticket.messages.length;
  const isTruncated = count > MAX_MESSAGE_COUNT;

  return (
    <View {...revealProps} className="gap-3">
      <SectionHeading title={t('support.latestRequest')} />
      <Card>
        <TicketRow ticket={ticket} now={now} />
      </Card>
      <MessageList messages={ticket.messages.slice(-MAX_MESSAGE_COUNT)} />
      {(isTruncated || ticket.status === 'open') && (
        <Button
          variant="secondary"
          icon="message-reply-text-outline"
          label={isTruncated ? t('support.showAllMessages', { count }) : t('support.reply')}
          onPress={() => navigation.navigate('SupportTicket', { ticketId: ticket.id })}
        />
      )}
    </View>
  );
}
