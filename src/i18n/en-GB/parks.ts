export const parks = {
  title: 'Parks',
  search: 'Search name or postcode',
  moduleCount: '{{enabledCount}} of {{totalCount}} modules',
  allModules: 'All {{totalCount}} modules',
  empty: {
    adminTitle: 'Add your first park',
    adminMessage: 'Each park has its own checks, incidents and documents.',
    title: 'No parks yet',
    message: 'Ask an admin to give you access to a park.',
  },
  deletedParkIncidents: {
    title: 'Incidents from deleted parks',
    subtitle: 'Closed incidents are kept for audit',
  },
  add: {
    action: 'Add park',
    title: 'Add a park',
    introduction: 'Once it’s added, you can set up its checks and choose who works there.',
    done: '{{name}} added',
  },
  edit: { title: 'Edit park', action: 'Save changes', done: '{{name}} saved' },
  sections: { checks: 'Checks and modules', team: 'Who works here' },
  links: {
    modules: 'Modules',
    setup: 'Set up checks',
    setupHint: 'Based on its facilities',
  },
  delete: {
    action: 'Delete park',
    title: 'Delete {{name}}?',
    message:
      'Its checks and reminders stop, and nobody will see its records, jobs or documents. Closed incidents are kept for admins. This can’t be undone.',
    label: 'Type the park’s name to confirm',
    mismatch: 'That doesn’t match the park’s name.',
    confirm: 'Delete this park',
    done: '{{name}} deleted',
  },
} as const;
