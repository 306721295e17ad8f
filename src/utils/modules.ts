import type { ModuleKey } from '../api/generatedApi';

type ModuleGroupKey = 'guest' | 'buildings' | 'operations' | 'working';

interface ModuleGroup {
  key: ModuleGroupKey;
  /** Background colour of the group's illustrations, in both themes. */
  tint: string;
  moduleKeys: ModuleKey[];
}

/** The module groups, in display order. */
export const MODULE_GROUPS: ModuleGroup[] = [
  {
    key: 'guest',
    tint: '#E0F2FE',
    moduleKeys: [
      'pool_hottub',
      'playground',
      'water_safety',
      'food_hygiene',
      'first_aid',
      'accessibility',
    ],
  },
  {
    key: 'buildings',
    tint: '#FEF3C7',
    moduleKeys: ['fire', 'gas', 'electrical', 'legionella', 'asbestos', 'waste'],
  },
  {
    key: 'operations',
    tint: '#E0E7FF',
    moduleKeys: ['maintenance', 'incidents', 'risk', 'emergency_plans', 'security', 'weather'],
  },
  {
    key: 'working',
    tint: '#D1FAE5',
    moduleKeys: [
      'training',
      'coshh',
      'working_height',
      'lifting',
      'vehicles',
      'lone_working',
      'contractors',
      'permits',
      'dse',
    ],
  },
];

/** Every module key, in display order. */
export const MODULE_KEYS: ModuleKey[] = MODULE_GROUPS.flatMap(group => group.moduleKeys);

/** Returns the tint of the group that contains `moduleKey`. */
export function getModuleTint(moduleKey: ModuleKey): string {
  const moduleGroup = MODULE_GROUPS.find(group => group.moduleKeys.includes(moduleKey));
  if (!moduleGroup) {
    throw new Error(`moduleKey "${moduleKey}" is not in MODULE_GROUPS`);
  }
  return moduleGroup.tint;
}
