export const settings = {
  title: 'Settings',
  sections: {
    details: 'Your details',
    theme: 'Theme',
    notifications: 'Notifications',
    account: 'Account',
  },
  email: 'E-mail address',
  organisation: 'Organisation',
  nameHint: 'Shown on the checks you sign off from now on.',
  changeName: 'Change name',
  nameSaved: 'Name saved',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  summaryEmail: {
    label: 'Morning summary e-mail',
    description: 'What needs attention at your parks',
  },
  leave: {
    action: 'Leave organisation',
    hint: 'You stay signed in',
    message:
      'You’ll lose access to its parks, and your open checks and jobs will be unassigned. Anything unsent on this phone will not arrive. Your records keep your name.',
  },
  deleteAccount: {
    action: 'Delete my account',
    hint: 'Erases your e-mail address',
    title: 'Delete your account?',
    message:
      'We’ll erase your e-mail address and sign you out everywhere. Anything unsent on this phone will not arrive. Safety records you made keep your name. This can’t be undone.',
    confirm: 'Delete account',
  },
  closureWarning:
    'You’re the only member, so this closes {{name}} for good. Export any reports you need first.',
  possibleClosureWarning:
    'If you’re its only member, this closes {{name}} for good. Export any reports you need first.',
  version: 'Pitchwarden {{appVersion}} ({{buildNumber}})',
  crash: {
    title: 'Something went wrong',
    message: 'Your drafts and anything waiting to be sent are still safe on this phone.',
    action: 'Back to Pitchwarden',
  },
} as const;
