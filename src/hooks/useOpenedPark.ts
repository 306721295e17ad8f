import { useEffect } from 'react';
import type { Park } from '../api/generatedApi';
import { useAppDispatch } from '../store/hooks';
import { parkUsed } from '../store/slices/preferencesSlice';
import { usePark } from './useMembership';

/** Like usePark, and marks the park as recently used so that its work is kept for offline use. */
export function useOpenedPark(parkId: string): Park | undefined {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(parkUsed(parkId));
  }, [dispatch, parkId]);
  return usePark(parkId);
}
