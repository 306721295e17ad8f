import type { Incident } from '../../api/generatedApi';
import { useMembership, usePark } from '../../hooks/useMembership';

/** Which actions to offer on `incident`. The server enforces the same rules. */
export function useIncidentAccess(incident: Incident) {
  const { member, isManager } = useMembership();
  const isParkDeleted = usePark(incident.parkId) === undefined;
  const isReadOnly = isParkDeleted || incident.status === 'closed';
  const isReporterOrManager = isManager || incident.reportedBy === member.userId;
  return {
    isManager,
    isParkDeleted,
    isReadOnly,
    canEdit: isReporterOrManager && !isReadOnly,
    canDelete: isReporterOrManager && !incident.wasEverClosed,
  };
}
