import type { ComponentType } from 'react';
import type { SetupFacility } from '../../api/generatedApi';
import { ModuleIllustration } from '../illustrations/ModuleIllustration';
import { HireUnitDrawing } from './HireUnitDrawing';
import { SwimmingPoolDrawing } from './SwimmingPoolDrawing';

/** For facilities that their module's drawing does not depict. */
const DRAWINGS_BY_FACILITY_KEY: Partial<Record<string, ComponentType>> = {
  pool: SwimmingPoolDrawing,
  'hire-units': HireUnitDrawing,
};

export function FacilityIllustration({
  facility,
  size,
}: {
  facility: SetupFacility;
  size: number;
}) {
  return (
    <ModuleIllustration
      moduleKey={facility.moduleKey}
      size={size}
      drawing={DRAWINGS_BY_FACILITY_KEY[facility.key]}
    />
  );
}
