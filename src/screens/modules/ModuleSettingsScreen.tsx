import { ModuleSettingsForm } from '../../components/modules/ModuleSettingsForm';
import { ParkUnavailable } from '../../components/modules/ParkUnavailable';
import { usePark } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';

export function ModuleSettingsScreen({ route }: ScreenProps<'ModuleSettings'>) {
  const park = usePark(route.params.parkId);
  return park ? <ModuleSettingsForm park={park} /> : <ParkUnavailable />;
}
