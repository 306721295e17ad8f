import { shallowEqual } from 'react-redux';
import { api, type Document, type ListDocumentsApiArg } from '../api/generatedApi';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';
import { matchesSearch } from '../utils/search';
import { joinDetails } from '../utils/text';
import { useExpiryList } from './useExpiryList';
import { useMembership } from './useMembership';

const SCOPE_FIELDS = ['parkId', 'moduleKey', 'assetId'] as const;

export type DocumentScope = Pick<ListDocumentsApiArg, (typeof SCOPE_FIELDS)[number]>;
export type DocumentFilters = Pick<ListDocumentsApiArg, 'category' | 'expiryStatus' | 'search'>;

/** Returns the current documents in `scope` that have been opened on this phone. */
function selectOpenedDocuments(state: RootState, scope: DocumentScope): Document[] {
  return Object.values(state.responses)
    .filter(response => response.endpointName === api.endpoints.getDocument.name)
    .map(response => response.data as Document)
    .filter(document => !document.supersededBy && !document.holderMemberId)
    .filter(document =>
      SCOPE_FIELDS.every(field => !scope[field] || scope[field] === document[field]),
    );
}

export function useDocumentList(scope: DocumentScope, filters: DocumentFilters, today: string) {
  const { category, search = '' } = filters;
  const { parks } = useMembership();
  const opened = useAppSelector(state => selectOpenedDocuments(state, scope), shallowEqual);
  return useExpiryList(api.endpoints.listDocuments, {
    scope,
    filters,
    today,
    savedItems: opened.filter(document => parks.some(park => park.id === document.parkId)),
    matchesFilters: document =>
      (!category || document.category === category) &&
      matchesSearch(joinDetails(document.title, document.assetName), search),
  });
}
