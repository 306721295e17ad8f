import type { StarterTemplate } from '../types.js';
import { ACCESSIBILITY_TEMPLATES } from './accessibility.js';
import { ASBESTOS_TEMPLATES } from './asbestos.js';
import { CONTRACTORS_TEMPLATES } from './contractors.js';
import { COSHH_TEMPLATES } from './coshh.js';
import { DSE_TEMPLATES } from './dse.js';
import { ELECTRICAL_TEMPLATES } from './electrical.js';
import { EMERGENCY_PLANS_TEMPLATES } from './emergencyPlans.js';
import { FIRE_TEMPLATES } from './fire.js';
import { FIRST_AID_TEMPLATES } from './firstAid.js';
import { FOOD_HYGIENE_TEMPLATES } from './foodHygiene.js';
import { GAS_TEMPLATES } from './gas.js';
import { INCIDENTS_TEMPLATES } from './incidents.js';
import { LEGIONELLA_TEMPLATES } from './legionella.js';
import { LIFTING_TEMPLATES } from './lifting.js';
import { LONE_WORKING_TEMPLATES } from './loneWorking.js';
import { MAINTENANCE_TEMPLATES } from './maintenance.js';
import { PERMITS_TEMPLATES } from './permits.js';
import { PLAYGROUND_TEMPLATES } from './playground.js';
import { POOL_HOT_TUB_TEMPLATES } from './poolHotTub.js';
import { RISK_TEMPLATES } from './risk.js';
import { SECURITY_TEMPLATES } from './security.js';
import { TRAINING_TEMPLATES } from './training.js';
import { VEHICLES_TEMPLATES } from './vehicles.js';
import { WASTE_TEMPLATES } from './waste.js';
import { WATER_SAFETY_TEMPLATES } from './waterSafety.js';
import { WEATHER_TEMPLATES } from './weather.js';
import { WORKING_HEIGHT_TEMPLATES } from './workingHeight.js';

export const STARTER_TEMPLATES: StarterTemplate[] = [
  ...MAINTENANCE_TEMPLATES,
  ...INCIDENTS_TEMPLATES,
  ...FIRE_TEMPLATES,
  ...POOL_HOT_TUB_TEMPLATES,
  ...PLAYGROUND_TEMPLATES,
  ...LEGIONELLA_TEMPLATES,
  ...GAS_TEMPLATES,
  ...ELECTRICAL_TEMPLATES,
  ...COSHH_TEMPLATES,
  ...RISK_TEMPLATES,
  ...TRAINING_TEMPLATES,
  ...FIRST_AID_TEMPLATES,
  ...SECURITY_TEMPLATES,
  ...WASTE_TEMPLATES,
  ...FOOD_HYGIENE_TEMPLATES,
  ...VEHICLES_TEMPLATES,
  ...LIFTING_TEMPLATES,
  ...WORKING_HEIGHT_TEMPLATES,
  ...WATER_SAFETY_TEMPLATES,
  ...LONE_WORKING_TEMPLATES,
  ...CONTRACTORS_TEMPLATES,
  ...EMERGENCY_PLANS_TEMPLATES,
  ...ACCESSIBILITY_TEMPLATES,
  ...ASBESTOS_TEMPLATES,
  ...WEATHER_TEMPLATES,
  ...DSE_TEMPLATES,
  ...PERMITS_TEMPLATES,
];
