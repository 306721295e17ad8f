import { createContext, useContext } from 'react';
import type { Member, Organisation, Park } from '../api/generatedApi';
import { useRequiredContext } from '../utils/useRequiredContext';

export interface Membership {
  member: Member;
  organisation: Organisation;
  /** Every park that the member can access, by name. */
  parks: Park[];
  /** True for managers and admins. */
  isManager: boolean;
  isAdmin: boolean;
}

export const MembershipContext = createContext<Membership | null>(null);

/** For screens that only members of an organisation can reach. */
export function useMembership(): Membership {
  return useRequiredContext(MembershipContext, 'MembershipContext');
}

/** Returns null for a user with no organisation. */
export function useOptionalMembership(): Membership | null {
  return useContext(MembershipContext);
}

/** Returns undefined if the park is deleted or not accessible. */
export function usePark(parkId: string | null | undefined): Park | undefined {
  return useMembership().parks.find(park => park.id === parkId);
}
