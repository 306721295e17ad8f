import { useMembership } from './useMembership';

/** A TabHeader's overline: the organisation, or a member's only park, which has no switcher. */
export function useOverline(): string {
  const { organisation, parks } = useMembership();
  const [firstPark] = parks;
  return firstPark && parks.length === 1 ? firstPark.name : organisation.name;
}
