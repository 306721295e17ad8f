import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { SectionPlaceholder } from '../common/SectionPlaceholder';
import { StaleDataNote } from '../common/StaleDataNote';
import { LatestTicket } from './LatestTicket';
import { TicketRow } from './TicketRow';
import { useSupportTickets } from './useSupportTickets';

interface TicketHistoryProps {
  /** The ticket to scroll into view when it appears. */
  revealedId: string | undefined;
  onRevealed(): void;
}

/** The latest request's thread, then a row for each earlier request. */
export function TicketHistory({ revealedId, onRevealed }: TicketHistoryProps) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useSupportTickets();
  const [latestTicket, ...earlierTickets] = query.data?.items ?? [];

  if (!latestTicket) {
    return (
      <View className="gap-3">
        <SectionHeading title={t('support.yourRequests')} />
        <SectionPlaceholder
          query={query}
          icon="message-text-outline"
          emptyMessage={t('support.noRequests')}
          errorMessage={t('support.requestsUnavailable')}
        />
      </View>
    );
  }
  return (
    <View className="gap-3">
      <StaleDataNote query={query} hasPadding={false} />
      <LatestTicket
        key={latestTicket.id}
        ticket={latestTicket}
        now={now}
        onRevealed={latestTicket.id === revealedId ? onRevealed : undefined}
      />
      {earlierTickets.length > 0 && (
        <>
          <SectionHeading title={t('support.earlierRequests')} />
          <RowGroup>
            {earlierTickets.map(ticket => (
              <TicketRow key={ticket.id} ticket={ticket} now={now} />
            ))}
          </RowGroup>
        </>
      )}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('support.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}
