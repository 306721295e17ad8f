import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type SupportTicket, useCreateSupportMessageMutation } from '../../api/generatedApi';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { ConnectionNotice } from '../common/ConnectionNotice';
import { ScreenFooter } from '../common/ScreenFooter';
import { DiscardGuard } from '../form/DiscardGuard';
import { MessageComposer } from '../form/MessageComposer';
import { TicketStatusButton } from './TicketStatusButton';

export function TicketFooter({ ticket }: { ticket: SupportTicket }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [createMessage] = useCreateSupportMessageMutation();
  const sendRequest = useIdempotentRequest((message: { body: string }, clientId) =>
    createMessage({ id: ticket.id, body: { ...message, clientId } }).unwrap(),
  );

  async function sendMessage() {
    await sendRequest({ body: text });
    // Keeps whatever was typed while the request was running.
    setText(currentText => currentText.replace(text, '').trimStart());
  }

  return (
    <ScreenFooter>
      {/* Support may close the request while the user is typing. Sending then reopens it. */}
      {ticket.status === 'open' || text !== '' ? (
        <MessageComposer
          value={text}
          onChangeText={setText}
          label={t('support.thread.write')}
          sendLabel={t('support.thread.send')}
          offlineMessage={t('support.form.offline')}
          onSend={sendMessage}
        />
      ) : (
        <>
          <ConnectionNotice message={t('support.form.offline')} />
          <TicketStatusButton ticket={ticket} />
        </>
      )}
      <DiscardGuard hasUnsavedChanges={text.trim() !== ''} />
    </ScreenFooter>
  );
}
