import type { Incident } from '../../api/generatedApi';
import type { Membership } from '../../hooks/useMembership';
import type { OutboxItem } from '../../sync/types';
import { BLANK_INCIDENT_VALUES } from './incidentForm';

/** An incident from the server, or one that so far exists only as `outboxItem`. */
export interface LocalIncident extends Incident {
  outboxItem?: OutboxItem<'incident'>;
}

export function toLocalIncident(
  item: OutboxItem<'incident'>,
  { member, parks }: Membership,
): LocalIncident {
  return (
    item.result ?? {
      ...BLANK_INCIDENT_VALUES,
      ...item.body,
      id: item.clientId,
      clientId: item.clientId,
      parkName: parks.find(park => park.id === item.parkId)?.name ?? '',
      status: 'open',
      closureNote: null,
      wasEverClosed: false,
      isRedacted: false,
      isOverSevenDayInjury: false,
      riddorDueOn: null,
      riddorReportedOn: null,
      riddorReference: null,
      reportedBy: member.userId,
      reportedByName: member.displayName,
      createdAt: new Date(item.submittedAt).toISOString(),
      outboxItem: item,
    }
  );
}
