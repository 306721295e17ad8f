import type { Park } from '../api/generatedApi';
import { useAppSelector } from '../store/hooks';
import { useMembership } from './useMembership';

/** Returns the park chosen in the switcher, a member's only park, or undefined for "All parks". */
export function useSelectedPark(): Park | undefined {
  const { parks } = useMembership();
  const selectedParkId = useAppSelector(state => state.preferences.selectedParkId);
  return parks.length === 1 ? parks[0] : parks.find(park => park.id === selectedParkId);
}
