export const reports = {
  title: 'Reports',
  subtitle: 'Evidence for inspectors and insurers',
  offline: 'You’re offline. Reports need a connection, so that they hold the latest records.',
  noParks: {
    title: 'Nothing to report yet',
    message: 'Reports appear here once you have a park.',
  },
  form: {
    period: 'Period',
    startsOn: 'From',
    endsOn: 'To',
    allModules: 'All modules',
    moduleOff: 'Switched off',
    allAssets: 'All assets',
    submit: 'Preview PDF report',
  },
  periods: {
    week: '7 days',
    month: '30 days',
    quarter: '3 months',
    year: '12 months',
    custom: 'Custom',
  },
  range: '{{start}} to {{end}}',
  validation: {
    order: 'The end date must be on or after the start date.',
    future: 'Choose today or an earlier date.',
  },
  unsent_one: '{{count}} item on this phone hasn’t been sent yet, so reports won’t include it.',
  unsent_other:
    '{{count}} items on this phone haven’t been sent yet, so reports won’t include them.',
  csv: {
    title: 'Or share a spreadsheet',
    format: 'CSV',
    preparing: 'Preparing the spreadsheet…',
    'check-records': { title: 'Check records', subtitle: 'Every answer, miss and skip' },
    incidents: { title: 'Incidents', subtitle: 'The whole park, in this period' },
    'maintenance-jobs': { title: 'Jobs', subtitle: 'Raised in this period' },
    'training-records': { title: 'Training', subtitle: 'The park’s team, all dates' },
  },
  fileName: '{{subject}} report, {{range}}',
  kinds: {
    incident: 'Incident report',
    riskAssessment: 'Risk assessment',
  },
  preview: {
    preparingTitle: 'Preparing your PDF',
    preparingMessage: 'Gathering the latest records. A long period can take a few seconds.',
    offline: 'The PDF will be prepared as soon as you have signal.',
    share: 'Share PDF',
  },
  tooLarge: {
    title: 'Too long for one PDF',
    shareCsv: 'Share as CSV',
    change: 'Change the report',
  },
} as const;
