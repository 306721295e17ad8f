import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/selectors';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
