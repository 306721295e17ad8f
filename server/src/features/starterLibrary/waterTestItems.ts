import type { StarterItem } from './types.js';

/** Items shared by the hot tub, spa and pool water test templates. */
export const WATER_TEST_ITEMS = {
  hotTubPh: { id: 'ph', label: 'pH', kind: 'number', min: 7, max: 7.6 },
  hotTubFreeChlorine: {
    id: 'free-chlorine',
    label: 'Free chlorine',
    kind: 'number',
    min: 3,
    max: 5,
    unit: 'mg/l',
  },
  combinedChlorine: {
    id: 'combined-chlorine',
    label: 'Combined chlorine',
    kind: 'number',
    max: 0.99,
    unit: 'mg/l',
    guidance: 'Total chlorine minus free chlorine. It needs to be under 1 mg/l.',
  },
  hotTubTemperature: {
    id: 'temperature',
    label: 'Water temperature',
    kind: 'number',
    max: 40,
    unit: '°C',
  },
  waterClarity: { id: 'clarity', label: 'Is the water clear?', kind: 'bool' },
  hotTubCover: {
    id: 'cover',
    label: 'Is the cover sound, with working locks?',
    kind: 'bool',
  },
} satisfies Record<string, StarterItem>;
