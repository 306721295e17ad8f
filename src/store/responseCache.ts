import { addTagTypes, api, type Me } from '../api/generatedApi';
import { readCacheEntries, writeCacheEntry } from './cacheEntries';
import {
  getResponseKey,
  responsesRemoved,
  responsesSaved,
  type SavedResponse,
} from './slices/responsesSlice';
import type { AppThunk, RootState } from './store';

const NAMESPACE = 'responses';
/** A limit per endpoint means that browsing one list never evicts another screen's data. */
const MAX_RESPONSES_PER_ENDPOINT = 20;
/** A document that was opened once must open again offline, and its response is under 1 KB. */
const MAX_DOCUMENT_RESPONSES = 500;

const ME_RESPONSE_KEY = getResponseKey('getMe', undefined);

export function selectSavedMe(state: RootState): Me | undefined {
  return state.responses[ME_RESPONSE_KEY]?.data as Me | undefined;
}

export function restoreResponses(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    dispatch(responsesSaved(await readCacheEntries<SavedResponse>(context, NAMESPACE)));
  };
}

export function removeResponses(keys: string[]): AppThunk {
  return (dispatch, _getState, context) => {
    dispatch(responsesRemoved(keys));
    keys.forEach(key => writeCacheEntry(context, NAMESPACE, key, null));
  };
}

/** Removes every response but the user's own profile, and refetches the queries that are in use. */
export function discardResponses(): AppThunk {
  return (dispatch, getState) => {
    const keys = Object.keys(getState().responses).filter(key => key !== ME_RESPONSE_KEY);
    dispatch(removeResponses(keys));
    dispatch(api.util.invalidateTags([...addTagTypes]));
  };
}

export function saveResponse(response: SavedResponse): AppThunk {
  return (dispatch, getState, context) => {
    const { key, endpointName, fetchedAt } = response;
    if (getState().responses[key]?.fetchedAt === fetchedAt) {
      return;
    }
    dispatch(responsesSaved([response]));
    writeCacheEntry(context, NAMESPACE, key, response);

    const evictedKeys = Object.values(getState().responses)
      .filter(saved => saved.endpointName === endpointName)
      .sort((first, second) => second.fetchedAt - first.fetchedAt)
      .slice(endpointName === 'getDocument' ? MAX_DOCUMENT_RESPONSES : MAX_RESPONSES_PER_ENDPOINT)
      .map(saved => saved.key);
    if (evictedKeys.length > 0) {
      dispatch(removeResponses(evictedKeys));
    }
  };
}
