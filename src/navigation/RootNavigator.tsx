import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { MembershipProvider } from '../components/session/MembershipProvider';
import { useSession } from '../hooks/useSession';
import { useAppSelector } from '../store/hooks';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

export function RootNavigator() {
  const { session } = useSession();
  const theme = useAppSelector(state => state.device.theme);

  useLayoutEffect(() => colorScheme.set(theme), [theme]);

  if (!session) {
    return <AuthNavigator />;
  }
  return (
    <MembershipProvider>
      <MainNavigator />
    </MembershipProvider>
  );
}
