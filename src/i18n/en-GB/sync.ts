export const sync = {
  title: 'Sync',
  banner: {
    offline_zero: 'Offline – nothing waiting',
    offline_one: 'Offline – {{count}} item waiting',
    offline_other: 'Offline – {{count}} items waiting',
    sending_one: 'Sending {{count}} item',
    sending_other: 'Sending {{count}} items',
    attention_one: '{{count}} item needs attention',
    attention_other: '{{count}} items need attention',
    unreadable: 'Saved work couldn’t be read',
  },
  connection: { online: 'Connected', offline: 'No connection' },
  sections: { attention: 'Needs attention', waiting: 'Waiting to send', sent: 'Recently sent' },
  summary: {
    title_one: '{{count}} item is safe on this phone',
    title_other: '{{count}} items are safe on this phone',
    waiting: 'Work is sent automatically while the app is open and you have signal.',
    refused: 'Nothing is removed unless you say so.',
  },
  kinds: { checkRecord: 'Check', skip: 'Skipped check', incident: 'Incident', job: 'Job' },
  states: {
    waiting: 'Waiting',
    sending: 'Sending',
    retrying: 'Trying again soon',
    refused: 'Needs attention',
    sent: 'Sent',
  },
  photoCount_one: '{{count}}\u00a0photo',
  photoCount_other: '{{count}}\u00a0photos',
  uploading: 'Uploading photo {{position}} of {{total}}',
  outcomeUnknown: 'This may already have arrived, so it can’t be changed until that’s confirmed.',
  missingPhotos_one: 'Sent without {{count}} photo, which was no longer on this phone.',
  missingPhotos_other: 'Sent without {{count}} photos, which were no longer on this phone.',
  refusalTitle: 'This wasn’t accepted',
  actions: {
    sendNow: 'Send now',
    correct: 'Correct',
    discard: 'Discard',
    keepAsExtra: 'Keep as an extra record',
    dismiss: 'Got it',
  },
  discard: {
    title: 'Discard “{{title}}”?',
    message: 'It hasn’t been sent, and this phone has the only copy. You can’t undo this.',
    confirm: 'Discard for good',
    cancel: 'Keep it',
  },
  empty: {
    title: 'Everything is sent',
    message:
      'With no signal, your checks, incidents and jobs wait here until you’re back in range.',
  },
  signOut: {
    title_one: '{{count}} item hasn’t been sent',
    title_other: '{{count}} items haven’t been sent',
    message:
      'Unsent work stays on this phone, and nobody else can see it. It’s only sent when you sign in here again.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  errors: {
    storageFailed: 'This couldn’t be saved on your phone. Free up some space and try again.',
    draftFailed: 'Your draft couldn’t be saved. Free up some space on this phone.',
    locked: 'This is already being sent, so it can’t be changed.',
    unreadable:
      'Some work saved on this phone couldn’t be read. It hasn’t been changed. If this continues, restart or update the app.',
  },
} as const;
