import type { StarterTemplate } from '../types.js';

export const RISK_TEMPLATES: StarterTemplate[] = [
  {
    key: 'risk-assessment-review',
    moduleKey: 'risk',
    title: 'Risk assessment review',
    summary: 'Confirm that your assessments and safety policy match how the park runs today.',
    guidanceTitle: 'Management Regulations 1999',
    assetType: null,
    recurrence: 'yearly',
    recurrenceInterval: 1,
    dueTimes: ['16:00'],
    runsDuringClosedPeriod: true,
    items: [
      { id: 'coverage', label: 'Is every activity and area assessed?', kind: 'bool' },
      {
        id: 'people',
        label: 'Does each one say who could be harmed?',
        kind: 'bool',
        guidance: 'Think of guests, children, contractors and workers under 18.',
      },
      {
        id: 'incidents',
        label: 'Do they reflect this year’s incidents?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      { id: 'controls', label: 'Are the controls being followed?', kind: 'bool' },
      { id: 'policy', label: 'Is the safety policy up to date?', kind: 'bool' },
    ],
  },
  {
    key: 'risk-change-review',
    moduleKey: 'risk',
    title: 'Review after a change',
    summary: 'Revisit an assessment after an incident, a new activity or new equipment.',
    guidanceTitle: 'Management Regulations 1999',
    assetType: null,
    recurrence: 'on_demand',
    recurrenceInterval: 1,
    dueTimes: [],
    runsDuringClosedPeriod: true,
    items: [
      { id: 'change', label: 'What has changed', kind: 'text' },
      { id: 'hazards', label: 'Have any new hazards been assessed?', kind: 'bool' },
      {
        id: 'controls',
        label: 'Are the new controls in place?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      { id: 'briefing', label: 'Have the staff affected been told?', kind: 'bool' },
    ],
  },
];
