import type { StarterTemplate } from '../types.js';

export const FIRST_AID_TEMPLATES: StarterTemplate[] = [
  {
    key: 'first-aid-kits',
    moduleKey: 'first_aid',
    title: 'First aid kits',
    summary: 'Keep every kit and eyewash station stocked and in date.',
    guidanceTitle: 'BS 8599-1',
    assetType: null,
    recurrence: 'monthly',
    recurrenceInterval: 1,
    dueTimes: ['15:00'],
    runsDuringClosedPeriod: false,
    items: [
      { id: 'position', label: 'Is every kit in its marked place?', kind: 'bool' },
      { id: 'stock', label: 'Does each kit match its contents list?', kind: 'bool' },
      { id: 'dates', label: 'Is everything sealed and in date?', kind: 'bool' },
      {
        id: 'eyewash',
        label: 'Is the eyewash sealed and in date?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      { id: 'reorder', label: 'Items to reorder', kind: 'text' },
    ],
  },
  {
    key: 'defibrillator-check',
    moduleKey: 'first_aid',
    title: 'Defibrillator check',
    summary: 'Make sure the defibrillator would work if it were needed today.',
    guidanceTitle: 'FA defibrillator guidance',
    assetType: 'Defibrillator',
    recurrence: 'weekly',
    recurrenceInterval: 1,
    dueTimes: ['12:00'],
    runsDuringClosedPeriod: true,
    items: [
      { id: 'status', label: 'Does it show ready, with no warning?', kind: 'bool' },
      { id: 'pads', label: 'Are the pads sealed and in date?', kind: 'bool' },
      { id: 'spare-pads', label: 'Is there a spare set of pads?', kind: 'bool' },
      { id: 'battery', label: 'Is the battery in date?', kind: 'bool' },
      { id: 'accessories', label: 'Are the razor, scissors and gloves there?', kind: 'bool' },
    ],
  },
];
