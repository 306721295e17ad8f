import { useState } from 'react';
import { deviceSettings } from '../deviceSettings';
import { tokenStore } from '../services/tokenStore';
import { signInByEmail } from '../signInByEmail';
import { testLogins } from '../testLogins';

export function TestLoginButtons({ onSignedIn }: { onSignedIn(): void }) {
  const [pendingEmail, setPendingEmail] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn(email: string) {
    if (deviceSettings.getState().isAirplaneMode) {
      setErrorMessage('Turn off airplane mode to sign in.');
      return;
    }
    setErrorMessage(null);
    setPendingEmail(email);
    try {
      await tokenStore.saveCredentials(await signInByEmail(location.origin, email));
      onSignedIn();
    } catch (error) {
      setErrorMessage(String(error));
    } finally {
      setPendingEmail(null);
    }
  }

  return (
    <>
      <div className="divide-y divide-border overflow-hidden rounded-card border border-border bg-surface">
        {Object.entries(testLogins).map(([role, { email, displayName }]) => (
          <button
            key={role}
            type="button"
            aria-label={`Sign in as ${role}`}
            disabled={pendingEmail !== null}
            onClick={() => signIn(email)}
            className="flex w-full items-center gap-3 px-4 py-2.5 text-left -outline-offset-2 hover:bg-surface-muted"
          >
            <span className="min-w-0 flex-1">
              <span className="block font-semibold text-body">{displayName}</span>
              <span className="block truncate text-caption text-foreground-muted">{email}</span>
            </span>
            <span className="rounded-full bg-primary-subtle px-3 py-1 font-semibold text-caption text-primary">
              {email === pendingEmail ? 'Signing in…' : `Sign in as ${role}`}
            </span>
          </button>
        ))}
      </div>
      {errorMessage && (
        <p role="alert" className="break-words text-caption text-danger">
          {errorMessage}
        </p>
      )}
    </>
  );
}
