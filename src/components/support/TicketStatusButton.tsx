import { useTranslation } from 'react-i18next';
import { type SupportTicket, useUpdateSupportTicketMutation } from '../../api/generatedApi';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showSuccessToast } from '../../utils/toast';
import { Button } from '../common/Button';

/** Closes an open ticket, or reopens a closed one. */
export function TicketStatusButton({ ticket }: { ticket: SupportTicket }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [updateTicket] = useUpdateSupportTicketMutation();
  const isOpen = ticket.status === 'open';
  const { run, isBusy } = useAsyncAction(async () => {
    await updateTicket({ id: ticket.id, body: { status: isOpen ? 'closed' : 'open' } }).unwrap();
    if (!isOpen) {
      // Support is e-mailed about messages only.
      showSuccessToast(t('support.thread.reopened'));
    }
  });
  return (
    <Button
      variant={isOpen ? 'text' : 'secondary'}
      icon={isOpen ? 'check' : 'restore'}
      label={t(isOpen ? 'support.thread.close' : 'support.thread.reopen')}
      isBusy={isBusy}
      isDisabled={!isOnline}
      onPress={run}
    />
  );
}
