import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import './i18n';
import { ToastHost } from './components/common/ToastHost';
import { SessionProvider } from './components/session/SessionProvider';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <SessionProvider>{children}</SessionProvider>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
