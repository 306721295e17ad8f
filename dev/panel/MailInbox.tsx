import { Glyph } from '../components/Glyph';
import { MessageRow } from './MessageRow';
import { useInboxMessages } from './useInboxMessages';

export function MailInbox() {
  const messages = useInboxMessages();

  if (!messages?.length) {
    return (
      <div className="flex h-36 flex-col items-center justify-center gap-2 rounded-card border border-border bg-surface px-6 text-center text-label text-foreground-muted">
        <Glyph name={messages ? 'email-outline' : 'email-off-outline'} size={28} />
        {messages
          ? 'Sign-in codes and every other e-mail arrive here, whatever the address.'
          : 'The inbox is not responding. Check the terminal that runs the server.'}
      </div>
    );
  }
  return (
    <ul className="h-36 divide-y divide-border overflow-y-auto rounded-card border border-border bg-surface [scrollbar-width:thin] has-[iframe]:h-[480px]">
      {messages.map(message => (
        <MessageRow key={message.id} message={message} />
      ))}
    </ul>
  );
}
