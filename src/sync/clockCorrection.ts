import type { ApiError } from '../api/errors';
import { getServerNow } from '../store/selectors';
import type { AppThunk } from '../store/store';
import { requestHealth } from './itemRequests';
import type { OutboxItem } from './types';

/**
 * Resolves to `item` with its time corrected if `refusal` is due to a device clock that ran ahead
 * while offline, and otherwise to undefined.
 */
export function correctFutureTime(
  item: OutboxItem,
  refusal: ApiError,
): AppThunk<Promise<OutboxItem | undefined>> {
  return async (dispatch, getState) => {
    if (item.kind !== 'incident' || !refusal.fieldErrors?.occurredAt) {
      return undefined;
    }
    // The response's Date header updates the clock offset.
    await dispatch(requestHealth()).unwrap();
    const now = getServerNow(getState()).getTime();
    const occurredAt = Date.parse(item.body.occurredAt);
    if (occurredAt <= now) {
      return undefined;
    }
    const { clockOffsetMs } = getState().device;
    const correctedAt = new Date(Math.min(now, occurredAt + clockOffsetMs - item.clockOffsetMs));
    return {
      ...item,
      clockOffsetMs,
      body: { ...item.body, occurredAt: correctedAt.toISOString() },
    };
  };
}
