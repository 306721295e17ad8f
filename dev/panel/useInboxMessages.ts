import { useEffect, useState } from 'react';
import type { InboxMessage } from '../../server/dev/InboxMessage';
import { listMessages } from '../inboxClient';

const POLL_INTERVAL_MS = 1000;

/** Returns the newest messages first, or null while the inbox is unreachable. */
export function useInboxMessages(): InboxMessage[] | null {
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);

  useEffect(() => {
    const loadMessages = () =>
      listMessages(location.origin).then(setMessages, () => setMessages(null));
    loadMessages();
    const intervalId = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return messages;
}
