import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { Provider } from 'react-redux';
import { SessionContext } from '../../hooks/useSession';
import { useServices } from '../../services/ServicesContext';
import { createSessionManager, type SessionState } from '../../store/sessionManager';
import { LaunchView } from './LaunchView';

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [state, setState] = useState<SessionState>();
  const [manager] = useState(() => createSessionManager(services, setState));
  const contextValue = useMemo(
    () => state && { ...state, signIn: manager.signIn },
    [state, manager],
  );

  useEffect(() => {
    manager.start();
    return manager.stop;
  }, [manager]);

  if (!contextValue) {
    return <LaunchView />;
  }
  return (
    <Provider key={contextValue.session?.userId} store={contextValue.store}>
      <SessionContext value={contextValue}>{children}</SessionContext>
    </Provider>
  );
}
