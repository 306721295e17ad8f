import { useEffect } from 'react';
import { isAccessError } from '../api/errors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { removeResponses, saveResponse } from '../store/responseCache';
import { getResponseKey } from '../store/slices/responsesSlice';

interface RequestState {
  error?: unknown;
  isFetching: boolean;
  startedTimeStamp?: number;
}

/** Saves each `liveData` response to the phone, and returns the saved one while there is none. */
export function useSavedResponse<Data>(
  endpointName: string,
  args: unknown,
  liveData: Data | undefined,
  { error, isFetching, startedTimeStamp }: RequestState,
) {
  const dispatch = useAppDispatch();
  const key = getResponseKey(endpointName, args);
  // The start time is used because a response is only sure to hold what was committed before it.
  const fetchedAt = isFetching || error ? undefined : startedTimeStamp;
  const saved = useAppSelector(state =>
    fetchedAt === undefined ? state.responses[key] : undefined,
  );
  const isInaccessible = isAccessError(error);

  useEffect(() => {
    if (isInaccessible) {
      dispatch(removeResponses([key]));
    } else if (liveData !== undefined && fetchedAt !== undefined) {
      dispatch(saveResponse({ key, endpointName, data: liveData, fetchedAt }));
    }
  }, [dispatch, key, endpointName, liveData, fetchedAt, isInaccessible]);

  return {
    data: isInaccessible ? undefined : (liveData ?? (saved?.data as Data | undefined)),
    fetchedAt: fetchedAt ?? saved?.fetchedAt,
    error,
    isFetching,
  };
}
