import type { StarterTemplate } from '../types.js';

export const ACCESSIBILITY_TEMPLATES: StarterTemplate[] = [
  {
    key: 'accessible-toilet-alarm',
    moduleKey: 'accessibility',
    title: 'Accessible toilet alarms',
    summary: 'Make sure someone who has fallen could call for help.',
    guidanceTitle: 'BS 8300',
    assetType: null,
    recurrence: 'weekly',
    recurrenceInterval: 1,
    dueTimes: ['12:00'],
    runsDuringClosedPeriod: false,
    items: [
      {
        id: 'cord',
        label: 'Does each cord hang to 100 mm off the floor?',
        kind: 'bool',
        guidance: 'Untie any cord that has been looped up.',
      },
      { id: 'alarm', label: 'Did each alarm sound and light up?', kind: 'bool' },
      { id: 'response', label: 'Did someone respond?', kind: 'bool' },
      { id: 'reset', label: 'Did each alarm reset?', kind: 'bool' },
    ],
  },
  {
    key: 'accessible-routes',
    moduleKey: 'accessibility',
    title: 'Accessible routes and parking',
    summary: 'Follow the route that a disabled guest takes from the car park.',
    guidanceTitle: 'Equality Act 2010',
    assetType: null,
    recurrence: 'monthly',
    recurrenceInterval: 1,
    dueTimes: ['15:00'],
    runsDuringClosedPeriod: false,
    items: [
      { id: 'bays', label: 'Are accessible bays clear and well marked?', kind: 'bool' },
      {
        id: 'ramps',
        label: 'Are ramps clear, with firm handrails?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      { id: 'doors', label: 'Are entrance doors easy to open?', kind: 'bool' },
      {
        id: 'hearing-loop',
        label: 'Does the hearing loop work?',
        kind: 'bool',
        allowNotApplicable: true,
      },
    ],
  },
];
