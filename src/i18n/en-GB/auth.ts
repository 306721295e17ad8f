export const auth = {
  tagline: 'Every check done. Every park covered.',
  signIn: {
    title: 'Sign in or sign up',
    introduction: 'We’ll e-mail you a six-digit code. There’s no password to remember.',
    email: 'E-mail address',
    emailPlaceholder: 'name@example.com',
    submit: 'Send my code',
    invitationHint: 'Invited by your park? Use the address they invited.',
    sessionExpired: 'You’ve been signed out. Anything unsent is still safe on this phone.',
  },
  verify: {
    title: 'Check your e-mail',
    introduction: 'We sent a code to {{email}}. It works for 10 minutes.',
    code: 'Six-digit code',
    codeIncomplete: 'Enter all six digits.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in {{seconds}} s',
    resent: 'New code sent',
    changeAddress: 'Use a different address',
  },
  organisation: {
    title: 'Create organisation',
    introduction:
      'Set up your business and its first park. You can add more parks and invite your team next.',
    displayName: 'Your name',
    displayNameHint: 'Shown on the checks you sign off.',
    displayNameRequired: 'Enter your name.',
    name: 'Organisation name',
    nameRequired: 'Enter your organisation’s name.',
    parkHeading: 'Your first park',
    submit: 'Create organisation',
    invitationHint:
      'Joining a park that already uses Pitchwarden? Ask its admin to invite {{email}} and you’ll go straight in.',
    support: 'Support',
    account: 'Settings',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You’ll need signal and a new code to sign in again.',
  },
} as const;
