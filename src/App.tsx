import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/session/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
