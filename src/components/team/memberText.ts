import type { Member, Park } from '../../api/generatedApi';
import { t } from '../../i18n';

const MAX_NAMED_PARK_COUNT = 3;

export function getAssignedParks({ parkIds }: Pick<Member, 'parkIds'>, parks: Park[]): Park[] {
  return parks.filter(park => parkIds.includes(park.id));
}

export function getAccessibleParks(
  member: Pick<Member, 'role' | 'parkIds'>,
  parks: Park[],
): Park[] {
  return member.role === 'admin' ? parks : getAssignedParks(member, parks);
}

/** "Birch Park, Gull Point", or "12 parks". */
export function formatParkNames(parks: Park[]): string {
  if (parks.length > MAX_NAMED_PARK_COUNT) {
    return t('team.parkCount', { count: parks.length });
  }
  return parks.map(park => park.name).join(', ') || t('team.noParks');
}

/** Returns the text that the server's team search matches. */
export function getMemberSearchText(member: Member, parks: Park[]): string {
  const { displayName, role, email } = member;
  const memberParks = getAccessibleParks(member, parks);
  return [displayName, role, email, ...memberParks.map(park => park.name)].join(' ');
}
