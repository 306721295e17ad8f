export const modules = {
  title: 'Modules',
  groups: {
    guest: 'Guest areas',
    buildings: 'Buildings and utilities',
    operations: 'Running the park',
    working: 'Safe working',
  },
  filters: { all: 'All {{count}}', overdue: 'Needs attention', dueToday: 'Due today' },
  openList: { overdue: 'List overdue checks', dueToday: 'List checks due today' },
  status: {
    overdue: '{{count, number}} overdue',
    dueToday: '{{count, number}} due today',
    recurring: 'Up to date',
    on_demand: 'When needed',
    paused: 'Paused',
    none: 'No checks yet',
    switchedOff: 'Switched off',
  },
  empty: {
    all: {
      title: 'Every module is switched off',
      message: 'An admin can switch on the ones this park needs.',
    },
    overdue: { title: 'Nothing needs attention', message: 'No module has an overdue check.' },
    dueToday: {
      title: 'Nothing more is due today',
      message: 'Tomorrow’s checks will show here from midnight.',
    },
    showAll: 'Show all modules',
  },
  switchedOffCount_one: '{{count}} module is switched off for this park.',
  switchedOffCount_other: '{{count}} modules are switched off for this park.',
  switchedOffNotice: 'This module is switched off, so it gets no new checks. Its history is kept.',
  parkUnavailable: 'This park has been deleted, or you don’t have access to it.',
  tabs: { tasks: 'Tasks', records: 'Records', documents: 'Documents', assets: 'Assets' },
  links: {
    JobList: { title: 'Maintenance jobs', subtitle: 'Faults and repairs at this park' },
    IncidentList: { title: 'Incident reports', subtitle: 'Injuries, near misses and damage' },
    RiskAssessments: { title: 'Risk assessments', subtitle: 'Hazards, controls and review dates' },
    Training: { title: 'Training records', subtitle: 'Courses, certificates and expiry dates' },
  },
  settings: {
    title: 'Choose modules',
    introduction:
      'Switch off what this park doesn’t need. Its upcoming checks stop, and its records are kept.',
    scheduled: 'Has scheduled checks',
    stopping: 'Its upcoming checks will stop',
    stopped: 'Its checks are stopped',
    restarting: 'Its checks will start again',
    incidentsNote: 'Anyone can still report an incident',
    saved: 'Modules saved',
  },
} as const;
