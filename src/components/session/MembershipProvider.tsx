import { type PropsWithChildren, useMemo } from 'react';
import { View } from 'react-native';
import { api, type Me } from '../../api/generatedApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { type Membership, MembershipContext } from '../../hooks/useMembership';
import { ErrorState } from '../common/ErrorState';
import { LaunchView } from './LaunchView';
import { SignOutButton } from './SignOutButton';

/** Picks up a change of role or parks while the app stays in the foreground. */
const POLLING_INTERVAL_MS = 120_000;

function toMembership({ member, organisation, parks }: Me): Membership | null {
  if (!member || !organisation) {
    return null;
  }
  return {
    member,
    organisation,
    parks,
    isManager: member.role !== 'staff',
    isAdmin: member.role === 'admin',
  };
}

/** Renders `children` once the user is known, from the phone's saved copy or the server. */
export function MembershipProvider({ children }: PropsWithChildren) {
  const {
    data: me,
    error,
    isFetching,
    refetch,
  } = useApiQuery(api.endpoints.getMe, undefined, { pollingInterval: POLLING_INTERVAL_MS });
  const membership = useMemo(() => (me ? toMembership(me) : null), [me]);

  if (me) {
    return <MembershipContext value={membership}>{children}</MembershipContext>;
  }
  if (!error) {
    return <LaunchView />;
  }
  return (
    <View className="flex-1 items-center justify-center bg-background p-4">
      <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
      <View className="-mt-8 min-w-56">
        <SignOutButton />
      </View>
    </View>
  );
}
