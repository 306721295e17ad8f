import { type UpdateIncidentBody, useUpdateIncidentMutation } from '../../api/generatedApi';

export function useUpdateIncident(incidentId: string) {
  const [updateIncident] = useUpdateIncidentMutation();
  return (updateIncidentBody: UpdateIncidentBody) =>
    updateIncident({ id: incidentId, updateIncidentBody }).unwrap();
}
