import type { Incident, ListIncidentsApiArg } from '../../api/generatedApi';
import { t } from '../../i18n';
import { matchesFilters } from '../../utils/filters';
import { matchesSearch } from '../../utils/search';
import { joinDetails } from '../../utils/text';

export type IncidentFilters = Omit<ListIncidentsApiArg, 'cursor' | 'limit'>;

/** Applies the server's list filters to an incident from the outbox. */
export function matchesIncidentFilters(
  incident: Incident,
  { search = '', ...filters }: IncidentFilters,
): boolean {
  const { type, location, description, actions, status } = incident;
  return (
    matchesFilters({ ...incident, isOpen: status !== 'closed', isParkDeleted: false }, filters) &&
    matchesSearch(joinDetails(t(`incidents.types.${type}`), location, description, actions), search)
  );
}
