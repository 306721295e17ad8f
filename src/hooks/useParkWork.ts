import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { parkUsed } from '../store/slices/preferencesSlice';
import type { RootState } from '../store/store';
import { type LocalParkWork, selectLocalParkWork } from '../sync/parkWork/localTasks';
import { refetchParkWork, subscribeToParkWork, syncParkWork } from '../sync/parkWork/parkWorkApi';
import type { QueryResult } from './useApiQuery';
import { useNow } from './useNow';

export const POLLING_INTERVAL_MS = 60_000;

export interface ParkWorkQuery<Data> extends QueryResult<Data> {
  /** Never earlier than the latest response, so a task created a moment ago is available. */
  now: Date;
}

/** Reads the work held for `parkIds`, which must be memoised. Leaves out a park that failed. */
export function useParkWorkList(parkIds: string[]): ParkWorkQuery<LocalParkWork[]> {
  const dispatch = useAppDispatch();
  const selectRequests = useMemo(() => {
    const selectors = parkIds.map(parkId => syncParkWork.select(parkId));
    return (state: RootState) => selectors.map(selectRequest => selectRequest(state));
  }, [parkIds]);
  const error = useAppSelector(
    state => selectRequests(state).find(request => request.error)?.error,
  );
  const isFetching = useAppSelector(state =>
    selectRequests(state).some(({ isLoading }) => isLoading),
  );
  const workList = useAppSelector(
    state => parkIds.flatMap(parkId => selectLocalParkWork(state, parkId) ?? []),
    shallowEqual,
  );
  const nowMs = Math.max(useNow().getTime(), ...workList.map(work => Date.parse(work.syncedAt)));
  const now = useMemo(() => new Date(nowMs), [nowMs]);

  useEffect(() => dispatch(subscribeToParkWork(parkIds, POLLING_INTERVAL_MS)), [dispatch, parkIds]);

  const hasData = workList.length === parkIds.length || (workList.length > 0 && Boolean(error));
  return {
    data: hasData ? workList : undefined,
    error,
    isFetching,
    now,
    fetchedAt: workList.length > 0 ? Math.min(...workList.map(work => work.fetchedAt)) : undefined,
    refetch: () => dispatch(refetchParkWork(parkIds)),
  };
}

/** Reads one park's work, and makes it one of the parks that the phone keeps. */
export function useParkWork(parkId: string): ParkWorkQuery<LocalParkWork> {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(parkUsed(parkId));
  }, [dispatch, parkId]);
  const query = useParkWorkList(useMemo(() => [parkId], [parkId]));
  return { ...query, data: query.data?.[0] };
}
