export const library = {
  title: 'Ready-made checks',
  description: 'Written for UK parks, and yours to edit',
  search: 'Search ready-made checks',
  allModules: 'All modules',
  added: 'Added',
  riskAssessmentNote:
    'Limits and frequencies are a starting point. Your park’s own risk assessment decides, and you can edit them at any time.',
  preview: {
    furtherReading: 'Further reading: {{title}}',
    runsDuringClosedPeriod: 'Even when closed',
    alreadyAdded: 'This is already in the park’s schedule. Adding it again makes a second copy.',
    missingAssets:
      'This is usually done for each asset of the type “{{assetType}}”, and the park has none yet.',
    addAsset: 'Add an asset',
    submit: 'Add to schedule',
  },
  setup: {
    title: 'Set up your checks',
    cardMessage: 'Tell us what the park has, and we’ll build its schedule in about two minutes.',
    cardTitle: 'Ready to get started?',
    linkDescription: 'Tick what the park has and add its checks together',
    progress: 'Step {{number}} of {{total}}',
    next: 'Next',
    facilities: {
      heading: 'What does {{parkName}} have?',
      message: 'Tick everything that applies. You can come back for more later.',
      addedCount: '{{addedCount}} of {{count}} added',
      required: 'Tick at least one to continue.',
    },
    counts: {
      heading: 'How many of each?',
      message:
        'Each one gets its own tasks and history. We’ll number them, and you can rename them later.',
      decrease: 'One fewer: {{label}}',
      increase: 'One more: {{label}}',
      existing: 'The park already has {{count}}.',
      invalid: 'Enter a whole number from {{min}} to {{max}}.',
    },
    review: {
      heading: 'Here’s your schedule',
      message:
        'Untick anything you don’t need. Rarer checks are spread out, so the first day stays light.',
      checks: 'New checks',
      assets: 'New assets',
      dailyTasks: 'Daily tasks',
      startsOnInvalid: 'Choose today or a later date.',
      endOfDay: 'Checks whose times have already passed today will be due at 23:59.',
      from: 'From {{day}}',
      extended_one: 'Already scheduled · Adds {{count}} asset',
      extended_other: 'Already scheduled · Adds {{count}} assets',
      groups: {
        daily: 'Every day',
        weekly: 'Every week',
        monthly: 'Every month',
        rarer: 'Less often',
        on_demand: 'When needed',
      },
      nothingNew: 'The park already has everything you ticked, so there’s nothing to add.',
      submit: 'Create schedule',
    },
    done: {
      heading: '{{parkName}} is ready',
      message:
        'Tasks appear on the Today tab as they fall due, and your team gets a reminder an hour before each one.',
      openToday: 'See today’s checks',
    },
  },
} as const;
