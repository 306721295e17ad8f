import type { FetchArgs } from '@reduxjs/toolkit/query';
import { type CacheTag, getEndpointDefinition } from '../api/endpointDefinitions';
import { toApiError } from '../api/errors';
import {
  api,
  type CreateCheckRecordApiArg,
  type CreateIncidentApiArg,
  type CreateMaintenanceJobApiArg,
  type SkipTaskApiArg,
  type SkipTasksApiArg,
} from '../api/generatedApi';
import type { AppThunk } from '../store/store';
import type { ItemKind, OutboxItem } from './types';

const ENDPOINT_NAMES: Record<ItemKind, keyof typeof api.endpoints> = {
  checkRecord: 'createCheckRecord',
  skip: 'skipTask',
  bulkSkip: 'skipTasks',
  incident: 'createIncident',
  job: 'createMaintenanceJob',
};

/** Unlike the generated mutations it invalidates no tags, so a backlog causes one refresh. */
const { postOutboxItem } = api.injectEndpoints({
  endpoints: build => ({
    postOutboxItem: build.mutation<OutboxItem['result'] | null, FetchArgs>({
      query: request => request,
    }),
  }),
}).endpoints;

function getEndpointArgs(
  item: OutboxItem,
):
  | CreateCheckRecordApiArg
  | SkipTaskApiArg
  | SkipTasksApiArg
  | CreateIncidentApiArg
  | CreateMaintenanceJobApiArg {
  switch (item.kind) {
    case 'checkRecord':
      return { body: item.body };
    case 'skip':
      return { id: item.task.id, body: item.body };
    case 'bulkSkip':
      return { body: item.body };
    case 'incident':
      return { createIncidentBody: item.body };
    case 'job':
      return { createMaintenanceJobBody: item.body };
  }
}

export function requestHealth() {
  return api.endpoints.getHealth.initiate(undefined, { forceRefetch: true, subscribe: false });
}

export function getInvalidatedTags(kind: ItemKind): CacheTag[] {
  return getEndpointDefinition(ENDPOINT_NAMES[kind]).invalidatesTags;
}

/** Posts `item` and resolves to it with its `result`. Rejects unless the reply has its `clientId`. */
export function postItem(item: OutboxItem): AppThunk<Promise<OutboxItem>> {
  return async dispatch => {
    const request = getEndpointDefinition(ENDPOINT_NAMES[item.kind]).query(getEndpointArgs(item));
    const result = await dispatch(postOutboxItem.initiate(request, { track: false })).unwrap();
    if (result?.clientId !== item.clientId) {
      throw toApiError(undefined, result);
    }
    return { ...item, result } as OutboxItem;
  };
}
