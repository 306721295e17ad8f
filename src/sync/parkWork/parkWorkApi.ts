import { isAccessError } from '../../api/errors';
import { api, type GetParkWorkApiArg, type ParkWorkUpdate } from '../../api/generatedApi';
import type { AppThunk, RootState } from '../../store/store';
import { mergeUpdate } from './mergeUpdate';
import { replaceParkWork } from './storage';

const FRESH_PARK_WORK_SECONDS = 10;

/** Merges each response into the parkWork slice. RTK Query supplies the refetching and status. */
export const { syncParkWork } = api.injectEndpoints({
  endpoints: build => ({
    syncParkWork: build.query<null, string>({
      providesTags: ['Tasks', 'CheckTemplates', 'ClosedPeriods', 'Assets', 'Members', 'Parks'],
      keepUnusedDataFor: 0,
      async queryFn(parkId, { dispatch, getState }, _options, sendRequest) {
        const previous = (getState() as RootState).parkWork[parkId];
        const params: GetParkWorkApiArg = { parkId, syncToken: previous?.syncToken };
        const fetchedAt = Date.now();
        const { data, error } = await sendRequest({ url: '/park-work', params });
        if (error) {
          if (isAccessError(error)) {
            await dispatch(replaceParkWork(parkId));
          }
          return { error };
        }
        const work = { ...mergeUpdate(previous, data as ParkWorkUpdate), parkId, fetchedAt };
        await dispatch(replaceParkWork(parkId, work));
        return { data: null };
      },
    }),
  }),
}).endpoints;

/** Keeps the work of `parkIds` up to date until the returned function is called. */
export function subscribeToParkWork(
  parkIds: string[],
  pollingInterval: number,
): AppThunk<() => void> {
  return dispatch => {
    const subscriptions = parkIds.map(parkId =>
      dispatch(
        syncParkWork.initiate(parkId, {
          forceRefetch: FRESH_PARK_WORK_SECONDS,
          subscriptionOptions: { pollingInterval, skipPollingIfUnfocused: true },
        }),
      ),
    );
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  };
}

export function refetchParkWork(parkIds: string[]): AppThunk<Promise<unknown>> {
  const options = { forceRefetch: true, subscribe: false };
  return dispatch =>
    Promise.all(parkIds.map(parkId => dispatch(syncParkWork.initiate(parkId, options))));
}
