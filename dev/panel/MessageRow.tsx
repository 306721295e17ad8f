import { format } from 'date-fns';
import { useState } from 'react';
import type { InboxMessage } from '../../server/dev/InboxMessage';
import { Glyph } from '../components/Glyph';

export function MessageRow({ message }: { message: InboxMessage }) {
  const { subject, recipients, receivedAt, signInCode, html } = message;
  const [isExpanded, setIsExpanded] = useState(false);
  const [isCopied, setIsCopied] = useState(false);

  return (
    <li>
      <div className="flex items-center gap-3 px-4 hover:bg-surface-muted">
        <button
          type="button"
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
          className="min-w-0 flex-1 py-2.5 text-left"
        >
          <span className="block truncate font-semibold text-body">{subject}</span>
          <span className="block truncate text-caption text-foreground-muted">
            {format(receivedAt, 'HH:mm')} · {recipients.join(', ')}
          </span>
        </button>
        {signInCode && (
          <button
            type="button"
            aria-label={`Copy code ${signInCode}`}
            onClick={() => navigator.clipboard.writeText(signInCode).then(() => setIsCopied(true))}
            className="flex items-center gap-2 rounded-control bg-success-subtle px-3 py-1.5 font-bold text-heading tabular-nums tracking-wider text-success"
          >
            {signInCode}
            <Glyph name={isCopied ? 'check' : 'content-copy'} size={16} />
          </button>
        )}
      </div>
      {isExpanded && (
        <iframe
          title={subject}
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          srcDoc={`<base target="_blank">${html}`}
          className="h-96 w-full border-t border-border bg-on-brand"
        />
      )}
    </li>
  );
}
