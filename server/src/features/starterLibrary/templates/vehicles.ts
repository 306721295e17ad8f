import type { StarterTemplate } from '../types.js';

export const VEHICLES_TEMPLATES: StarterTemplate[] = [
  {
    key: 'vehicle-pre-use',
    moduleKey: 'vehicles',
    title: 'Vehicle check before use',
    summary: 'Walk round a buggy, tractor or van before its first trip of the day.',
    guidanceTitle: 'HSG136',
    assetType: 'Vehicle',
    recurrence: 'on_demand',
    recurrenceInterval: 1,
    dueTimes: [],
    runsDuringClosedPeriod: true,
    items: [
      { id: 'brakes', label: 'Do the brakes and steering work properly?', kind: 'bool' },
      {
        id: 'tyres',
        label: 'Are the tyres sound and inflated?',
        kind: 'bool',
        guidance: 'A van needs at least 1.6 mm of tread.',
      },
      {
        id: 'lights',
        label: 'Do the lights and horn work?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      {
        id: 'restraints',
        label: 'Are the seat belt and any roll bar sound?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      {
        id: 'pto-guard',
        label: 'Is the PTO guard fitted and undamaged?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      { id: 'leaks', label: 'Any fuel, oil or battery leaks?', kind: 'bool', expectedValue: false },
    ],
  },
  {
    key: 'vehicle-annual-review',
    moduleKey: 'vehicles',
    title: 'Vehicle service and papers',
    summary: 'Confirm that a vehicle is serviced, insured and driven by the right people.',
    guidanceTitle: 'PUWER',
    assetType: 'Vehicle',
    recurrence: 'yearly',
    recurrenceInterval: 1,
    dueTimes: ['16:00'],
    runsDuringClosedPeriod: true,
    items: [
      { id: 'service', label: 'Is its service up to date?', kind: 'bool' },
      { id: 'mot', label: 'Is its MOT in date?', kind: 'bool', allowNotApplicable: true },
      { id: 'insurance', label: 'Is it insured for the way it is used?', kind: 'bool' },
      { id: 'drivers', label: 'Have its drivers’ licences been checked?', kind: 'bool' },
    ],
  },
];
