import type { StarterTemplate } from '../types.js';

export const INCIDENTS_TEMPLATES: StarterTemplate[] = [
  {
    key: 'open-incident-review',
    moduleKey: 'incidents',
    title: 'Open incident review',
    summary: 'Keep each open incident moving and meet its reporting deadline.',
    guidanceTitle: 'HSG245',
    assetType: null,
    recurrence: 'weekly',
    recurrenceInterval: 1,
    dueTimes: ['16:00'],
    runsDuringClosedPeriod: false,
    items: [
      {
        id: 'riddor',
        label: 'Has each incident had a RIDDOR decision?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      {
        id: 'absence',
        label: 'Are days off normal duties up to date?',
        kind: 'bool',
        guidance:
          'Report more than 7 days in a row in Great Britain, or more than 3 in Northern Ireland.',
        allowNotApplicable: true,
      },
      {
        id: 'evidence',
        label: 'Are CCTV clips and statements saved?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      {
        id: 'insurer',
        label: 'Has the insurer been told where needed?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      { id: 'actions', label: 'Actions still open', kind: 'text' },
    ],
  },
  {
    key: 'incident-trend-review',
    moduleKey: 'incidents',
    title: 'Incident trend review',
    summary: 'Look across the month’s incidents and near misses for anything that repeats.',
    guidanceTitle: 'HSG65',
    assetType: null,
    recurrence: 'monthly',
    recurrenceInterval: 1,
    dueTimes: ['16:00'],
    runsDuringClosedPeriod: false,
    items: [
      {
        id: 'locations',
        label: 'Any repeat incidents in the same place?',
        kind: 'bool',
        expectedValue: false,
      },
      {
        id: 'causes',
        label: 'Any repeat incidents with the same cause?',
        kind: 'bool',
        expectedValue: false,
      },
      {
        id: 'actions',
        label: 'Are last month’s actions finished?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      {
        id: 'briefing',
        label: 'Has the team heard what was learned?',
        kind: 'bool',
        allowNotApplicable: true,
      },
      { id: 'findings', label: 'Findings and next steps', kind: 'text' },
    ],
  },
];
