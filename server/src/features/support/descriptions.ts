import type { Requester } from './queries.js';
import type { SupportTicket } from './schemas.js';

export const SUPPORT_NAME = 'Pitchwarden support';

export function getRequesterName({ displayName, email }: Requester): string {
  return displayName ?? email ?? 'Deleted account';
}

/** Returns what support needs to know about the sender, as label and value pairs. */
export function listTicketDetails({ device }: SupportTicket, requester: Requester) {
  const { email, role, organisationName } = requester;
  const details: [label: string, value: string][] = [
    ['E-mail', email ?? 'Deleted account'],
    ['Organisation', organisationName ? `${organisationName} (${role})` : 'None'],
  ];
  if (device) {
    details.push(
      ['Phone', `${device.model}, ${device.operatingSystem}`],
      ['App version', `${device.appVersion} (${device.buildNumber})`],
    );
  }
  return details;
}
