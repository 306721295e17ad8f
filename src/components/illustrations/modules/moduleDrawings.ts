import type { ComponentType } from 'react';
import type { ModuleKey } from '../../../api/generatedApi';
import { AccessibilityDrawing } from './AccessibilityDrawing';
import { AsbestosDrawing } from './AsbestosDrawing';
import { ContractorsDrawing } from './ContractorsDrawing';
import { CoshhDrawing } from './CoshhDrawing';
import { DseDrawing } from './DseDrawing';
import { ElectricalDrawing } from './ElectricalDrawing';
import { EmergencyPlansDrawing } from './EmergencyPlansDrawing';
import { FireDrawing } from './FireDrawing';
import { FirstAidDrawing } from './FirstAidDrawing';
import { FoodHygieneDrawing } from './FoodHygieneDrawing';
import { GasDrawing } from './GasDrawing';
import { IncidentsDrawing } from './IncidentsDrawing';
import { LegionellaDrawing } from './LegionellaDrawing';
import { LiftingDrawing } from './LiftingDrawing';
import { LoneWorkingDrawing } from './LoneWorkingDrawing';
import { MaintenanceDrawing } from './MaintenanceDrawing';
import { PermitsDrawing } from './PermitsDrawing';
import { PlaygroundDrawing } from './PlaygroundDrawing';
import { PoolHottubDrawing } from './PoolHottubDrawing';
import { RiskDrawing } from './RiskDrawing';
import { SecurityDrawing } from './SecurityDrawing';
import { TrainingDrawing } from './TrainingDrawing';
import { VehiclesDrawing } from './VehiclesDrawing';
import { WasteDrawing } from './WasteDrawing';
import { WaterSafetyDrawing } from './WaterSafetyDrawing';
import { WeatherDrawing } from './WeatherDrawing';
import { WorkingHeightDrawing } from './WorkingHeightDrawing';

/** Each drawing uses a 48 × 48 coordinate system and inherits its stroke from `Placement`. */
export const MODULE_DRAWINGS: Record<ModuleKey, ComponentType> = {
  pool_hottub: PoolHottubDrawing,
  playground: PlaygroundDrawing,
  water_safety: WaterSafetyDrawing,
  food_hygiene: FoodHygieneDrawing,
  first_aid: FirstAidDrawing,
  accessibility: AccessibilityDrawing,
  fire: FireDrawing,
  gas: GasDrawing,
  electrical: ElectricalDrawing,
  legionella: LegionellaDrawing,
  asbestos: AsbestosDrawing,
  waste: WasteDrawing,
  maintenance: MaintenanceDrawing,
  incidents: IncidentsDrawing,
  risk: RiskDrawing,
  emergency_plans: EmergencyPlansDrawing,
  security: SecurityDrawing,
  weather: WeatherDrawing,
  training: TrainingDrawing,
  coshh: CoshhDrawing,
  working_height: WorkingHeightDrawing,
  lifting: LiftingDrawing,
  vehicles: VehiclesDrawing,
  lone_working: LoneWorkingDrawing,
  contractors: ContractorsDrawing,
  permits: PermitsDrawing,
  dse: DseDrawing,
};
