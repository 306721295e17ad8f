/** localStorage keys of the browser adapters. End-to-end tests write the first two directly. */
export const storageKeys = {
  credentials: 'preview:credentials',
  deviceSettings: 'preview:deviceSettings',
  notifier: 'preview:notifier',
};
