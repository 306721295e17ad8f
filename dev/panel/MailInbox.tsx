import { useEffect, useState } from 'react';
import type { InboxMessage } from '../../server/dev/InboxMessage';
import { Glyph } from '../components/Glyph';
import { listMessages } from '../inboxClient';
import { MessageRow } from './MessageRow';

const POLL_INTERVAL_MS = 1000;

export function MailInbox() {
  // null when the inbox is unreachable.
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);

  useEffect(() => {
    const loadMessages = () =>
      listMessages(location.origin).then(setMessages, () => setMessages(null));
    loadMessages();
    const intervalId = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  if (!messages?.length) {
    return (
      <div className="flex flex-col items-center gap-2 rounded-card border border-border bg-surface p-6 text-center text-label text-foreground-muted">
        <Glyph name={messages ? 'email-outline' : 'email-off-outline'} size={28} />
        {messages
          ? 'Sign-in codes and every other e-mail arrive here, whatever the address.'
          : 'The inbox is not responding. Check the terminal that runs the server.'}
      </div>
    );
  }
  return (
    <ul className="divide-y divide-border overflow-hidden rounded-card border border-border bg-surface">
      {messages.map(message => (
        <MessageRow key={message.id} message={message} />
      ))}
    </ul>
  );
}
