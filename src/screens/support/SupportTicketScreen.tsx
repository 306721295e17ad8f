import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useMarkNotificationsReadMutation } from '../../api/generatedApi';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ThreadSkeleton } from '../../components/support/ThreadSkeleton';
import { TicketFooter } from '../../components/support/TicketFooter';
import { TicketStatusBadge } from '../../components/support/TicketStatusBadge';
import { TicketThread } from '../../components/support/TicketThread';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenProps } from '../../navigation/types';

const POLLING_INTERVAL_MS = 5000;

export function SupportTicketScreen({ route }: ScreenProps<'SupportTicket'>) {
  const { t } = useTranslation();
  const { ticketId } = route.params;
  const isFocused = useIsFocused();
  const [markRead] = useMarkNotificationsReadMutation();
  const query = useApiQuery(
    api.endpoints.getSupportTicket,
    { id: ticketId },
    { pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0 },
  );
  const { subject, ticketNumber, status, hasUnreadReply } = query.data ?? {};

  useEffect(() => {
    if (hasUnreadReply && isFocused) {
      markRead({ body: { targetId: ticketId } });
    }
  }, [hasUnreadReply, isFocused, markRead, ticketId]);

  return (
    <Screen
      header={
        <ScreenHeader
          title={subject ?? t('support.requestTitle')}
          subtitle={ticketNumber ? t('support.requestNumber', { ticketNumber }) : undefined}
          accessory={status && <TicketStatusBadge status={status} />}
        />
      }
    >
      <QueryView query={query} skeleton={<ThreadSkeleton />}>
        {ticket => (
          <>
            <TicketThread ticket={ticket} />
            <TicketFooter ticket={ticket} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
