import type { StarterTemplate } from '../types.js';

export const ASBESTOS_TEMPLATES: StarterTemplate[] = [
  {
    key: 'asbestos-reinspection',
    moduleKey: 'asbestos',
    title: 'Asbestos reinspection',
    summary: 'Compare known or presumed asbestos with its last recorded condition.',
    guidanceTitle: 'CAR 2012 regulation 4',
    assetType: 'Asbestos location',
    recurrence: 'yearly',
    recurrenceInterval: 1,
    dueTimes: ['16:00'],
    runsDuringClosedPeriod: true,
    items: [
      {
        id: 'damage',
        label: 'Any new damage, dust or debris?',
        kind: 'bool',
        guidance: 'Look without touching. If it is damaged, keep everyone away.',
        expectedValue: false,
      },
      {
        id: 'seal',
        label: 'Is its paint or covering intact?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      {
        id: 'labels',
        label: 'Are the warning labels in place?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      { id: 'register', label: 'Does the register match what you see?', kind: 'bool' },
      { id: 'photo', label: 'Photo of its condition', kind: 'photo' },
    ],
  },
  {
    key: 'asbestos-plan-review',
    moduleKey: 'asbestos',
    title: 'Asbestos plan review',
    summary: 'Keep the register and management plan current for buildings from before 2000.',
    guidanceTitle: 'ACOP L143',
    assetType: null,
    recurrence: 'yearly',
    recurrenceInterval: 1,
    dueTimes: ['16:00'],
    runsDuringClosedPeriod: true,
    items: [
      { id: 'coverage', label: 'Is every building from before 2000 covered?', kind: 'bool' },
      { id: 'responsibility', label: 'Does the plan name who is responsible?', kind: 'bool' },
      { id: 'contractors', label: 'Is the register shown before any work starts?', kind: 'bool' },
      {
        id: 'actions',
        label: 'Are last year’s actions finished?',
        kind: 'bool',
        allowNotApplicable: true,
      },
    ],
  },
];
