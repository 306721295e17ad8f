import { useEffect } from 'react';
import { isAccessError } from '../api/errors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { removeResponses, saveResponse } from '../store/responseCache';
import { getResponseKey } from '../store/slices/responsesSlice';

interface LiveResult<Data> {
  data: Data | undefined;
  error: unknown;
  fetchedAt: number | undefined;
}

/** Saves each `live` response to the phone, and returns the saved one while there is no other. */
export function useSavedResponse<Data>(
  endpointName: string,
  args: unknown,
  { data, error, fetchedAt }: LiveResult<Data>,
): LiveResult<Data> {
  const dispatch = useAppDispatch();
  const key = getResponseKey(endpointName, args);
  const saved = useAppSelector(state => (data === undefined ? state.responses[key] : undefined));
  const isInaccessible = isAccessError(error);

  useEffect(() => {
    if (isInaccessible) {
      dispatch(removeResponses([key]));
    } else if (data !== undefined && fetchedAt !== undefined) {
      dispatch(saveResponse({ key, endpointName, data, fetchedAt }));
    }
  }, [dispatch, key, endpointName, data, fetchedAt, isInaccessible]);

  if (isInaccessible) {
    return { data: undefined, error, fetchedAt: undefined };
  }
  return saved
    ? { data: saved.data as Data, error, fetchedAt: saved.fetchedAt }
    : { data, error, fetchedAt };
}
