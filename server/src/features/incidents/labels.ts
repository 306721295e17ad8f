import type { IncidentRow } from './schemas.js';

export const INCIDENT_TYPE_NAMES: Record<IncidentRow['type'], string> = {
  injury: 'Injury',
  near_miss: 'Near miss',
  property_damage: 'Property damage',
  fire: 'Fire',
  environmental: 'Environmental incident',
};

export const SEVERITY_NAMES: Record<IncidentRow['severity'], string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

/** Returns the name of an incident in notifications and the audit log: "Injury: Pool steps". */
export function getIncidentLabel({ type, location }: Pick<IncidentRow, 'type' | 'location'>) {
  return location ? `${INCIDENT_TYPE_NAMES[type]}: ${location}` : INCIDENT_TYPE_NAMES[type];
}
