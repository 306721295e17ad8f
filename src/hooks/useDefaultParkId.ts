import { usePark } from './useMembership';
import { useSelectedPark } from './useSelectedPark';

/** The initial value of a ParkField: `parkId` if accessible, else the selected park, else "". */
export function useDefaultParkId(parkId: string | undefined): string {
  const park = usePark(parkId);
  const selectedPark = useSelectedPark();
  return (park ?? selectedPark)?.id ?? '';
}
