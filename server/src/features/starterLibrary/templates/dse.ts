import type { StarterTemplate } from '../types.js';

export const DSE_TEMPLATES: StarterTemplate[] = [
  {
    key: 'workstation-assessment',
    moduleKey: 'dse',
    title: 'Workstation assessment',
    summary: 'Assess a desk for a new user, after a change, or when someone is uncomfortable.',
    guidanceTitle: 'DSE Regulations 1992',
    assetType: null,
    recurrence: 'on_demand',
    recurrenceInterval: 1,
    dueTimes: [],
    runsDuringClosedPeriod: true,
    items: [
      { id: 'user', label: 'Who uses the workstation', kind: 'text' },
      { id: 'chair', label: 'Does the chair adjust and support their back?', kind: 'bool' },
      { id: 'screen', label: 'Is the screen at eye level and free of glare?', kind: 'bool' },
      { id: 'keyboard', label: 'Are the keyboard and mouse comfortable to use?', kind: 'bool' },
      { id: 'breaks', label: 'Can they take regular breaks from the screen?', kind: 'bool' },
      { id: 'discomfort', label: 'Any aches or eye strain?', kind: 'bool', expectedValue: false },
    ],
  },
  {
    key: 'dse-review',
    moduleKey: 'dse',
    title: 'Screen work review',
    summary: 'Confirm that everyone who works at a screen has a current assessment.',
    guidanceTitle: 'DSE Regulations 1992',
    assetType: null,
    recurrence: 'yearly',
    recurrenceInterval: 1,
    dueTimes: ['16:00'],
    runsDuringClosedPeriod: false,
    items: [
      {
        id: 'assessments',
        label: 'Has every screen user been assessed?',
        kind: 'bool',
        guidance: 'Include anyone who uses a screen daily for an hour or more at a time.',
      },
      {
        id: 'actions',
        label: 'Have the agreed changes been made?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      { id: 'eye-tests', label: 'Do they know they can ask for an eye test?', kind: 'bool' },
    ],
  },
];
