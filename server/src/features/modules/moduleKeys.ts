import { z } from 'zod';

/** Display names, for the text that the server writes: notifications, e-mails and reports. */
export const MODULE_NAMES = {
  maintenance: 'Maintenance',
  incidents: 'Incidents',
  fire: 'Fire safety',
  pool_hottub: 'Pools & hot tubs',
  playground: 'Playgrounds',
  legionella: 'Legionella',
  gas: 'Gas safety',
  electrical: 'Electrical',
  coshh: 'COSHH',
  risk: 'Risk assessments',
  training: 'Training',
  first_aid: 'First aid',
  security: 'Security',
  waste: 'Waste',
  food_hygiene: 'Food hygiene',
  vehicles: 'Vehicles',
  lifting: 'Lifting',
  working_height: 'Work at height',
  water_safety: 'Water safety',
  lone_working: 'Lone working',
  contractors: 'Contractors',
  emergency_plans: 'Emergency plans',
  accessibility: 'Accessibility',
  asbestos: 'Asbestos',
  weather: 'Severe weather',
  dse: 'Screen work',
  permits: 'Permits to work',
} as const;

export type ModuleKey = keyof typeof MODULE_NAMES;

export const MODULE_KEYS = Object.keys(MODULE_NAMES) as ModuleKey[];

export const moduleKeySchema = z.enum(MODULE_KEYS).meta({ id: 'ModuleKey' });
