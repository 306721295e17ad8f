import { createContext } from 'react';
import type { Credentials } from '../services/Services';
import type { SessionState } from '../store/sessionManager';
import { useRequiredContext } from '../utils/useRequiredContext';

interface SessionContextValue extends Omit<SessionState, 'store'> {
  signIn(credentials: Credentials): Promise<void>;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionContext');
}
