import type { StarterTemplate } from '../types.js';

export const CONTRACTORS_TEMPLATES: StarterTemplate[] = [
  {
    key: 'contractor-induction',
    moduleKey: 'contractors',
    title: 'Contractor induction',
    summary: 'Agree how a job will be done safely before the contractor starts.',
    guidanceTitle: 'INDG368',
    assetType: null,
    recurrence: 'on_demand',
    recurrenceInterval: 1,
    dueTimes: [],
    runsDuringClosedPeriod: true,
    items: [
      { id: 'contractor', label: 'Contractor and job', kind: 'text' },
      { id: 'method', label: 'Have you agreed their method statement?', kind: 'bool' },
      {
        id: 'asbestos',
        label: 'Have they seen the asbestos register?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      {
        id: 'services',
        label: 'Do they know where buried services run?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      { id: 'guests', label: 'Is the work area closed off from guests?', kind: 'bool' },
      { id: 'emergencies', label: 'Do they know the emergency arrangements?', kind: 'bool' },
    ],
  },
  {
    key: 'approved-contractor-review',
    moduleKey: 'contractors',
    title: 'Approved contractor review',
    summary: 'Confirm that the firms you use are still insured and qualified.',
    guidanceTitle: 'INDG368',
    assetType: null,
    recurrence: 'yearly',
    recurrenceInterval: 1,
    dueTimes: ['16:00'],
    runsDuringClosedPeriod: true,
    items: [
      {
        id: 'insurance',
        label: 'Is each firm’s liability insurance in date?',
        kind: 'bool',
        guidance: 'Parks commonly ask for £5 million of cover.',
      },
      { id: 'registrations', label: 'Are their trade registrations current?', kind: 'bool' },
      { id: 'performance', label: 'Did they all work safely this year?', kind: 'bool' },
      { id: 'changes', label: 'Firms added or removed', kind: 'text' },
    ],
  },
];
