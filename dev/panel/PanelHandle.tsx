import { Glyph } from '../components/Glyph';
import { storageKeys } from '../storageKeys';
import { useInboxMessages } from './useInboxMessages';

/** Opens the panel in a narrow window. While signed out, it also shows a newly e-mailed code. */
export function PanelHandle({ onOpen }: { onOpen(): void }) {
  const signInCode = useInboxMessages()?.find(
    message => message.signInCode && Date.parse(message.receivedAt) > performance.timeOrigin,
  )?.signInCode;
  const isSignedIn = localStorage.getItem(storageKeys.credentials) !== null;

  if (isSignedIn) {
    return (
      <button
        type="button"
        aria-label="Open dev panel"
        onClick={onOpen}
        className="fixed right-0 top-1/3 z-[10000] w-4 rounded-l-lg bg-banner py-2.5 font-bold text-[10px] leading-4 tracking-widest text-on-brand opacity-80 [writing-mode:vertical-rl] hover:opacity-100"
      >
        DEV
      </button>
    );
  }
  const label = signInCode ? `Code ${signInCode}` : 'Test logins';
  return (
    <button
      type="button"
      aria-label={`Open dev panel: ${label}`}
      onClick={onOpen}
      className="fixed right-2 top-2 z-[10000] flex h-9 items-center gap-1.5 rounded-full bg-surface px-3 font-semibold text-caption text-foreground shadow-lg"
    >
      <Glyph name={signInCode ? 'email-outline' : 'account-key-outline'} size={16} />
      {label}
    </button>
  );
}
