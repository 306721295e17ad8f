jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTIFICATION = { id: 'due-1', data: { taskId: 'task-1' } };

/** Loads the module as a new process would. */
function launchApp(initialNotification = null) {
  jest.resetModules();
  const { default: notifee, EventType } = require('@notifee/react-native');
  const { listenForNotificationTaps, subscribeToTaps } = require('./notificationTaps');
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  listenForNotificationTaps();

  return {
    emitEvent: (listenerName, typeName) =>
      notifee[listenerName].mock.lastCall[0]({
        type: EventType[typeName],
        detail: { notification: NOTIFICATION },
      }),
    async collectTaps() {
      const taps = [];
      subscribeToTaps(message => taps.push(message));
      // Lets getInitialNotification resolve.
      await new Promise(setImmediate);
      return taps;
    },
  };
}

it.each(['onForegroundEvent', 'onBackgroundEvent'])('delivers a tap from %s', async listener => {
  const app = launchApp();
  const taps = await app.collectTaps();

  app.emitEvent(listener, 'PRESS');

  expect(taps).toEqual([NOTIFICATION]);
});

it('ignores a dismissal', async () => {
  const app = launchApp();
  const taps = await app.collectTaps();

  app.emitEvent('onForegroundEvent', 'DISMISSED');

  expect(taps).toEqual([]);
});

it('delivers the initial notification', async () => {
  const app = launchApp({ notification: NOTIFICATION });

  expect(await app.collectTaps()).toEqual([NOTIFICATION]);
});

it('delivers the launch tap once when its event precedes the subscription', async () => {
  const app = launchApp({ notification: NOTIFICATION });

  app.emitEvent('onBackgroundEvent', 'PRESS');

  expect(await app.collectTaps()).toEqual([NOTIFICATION]);
});

it('delivers the launch tap once when its event follows the subscription', async () => {
  const app = launchApp({ notification: NOTIFICATION });
  const taps = await app.collectTaps();

  app.emitEvent('onForegroundEvent', 'PRESS');

  expect(taps).toEqual([NOTIFICATION]);
});

it('does not repeat the launch tap for a later subscriber', async () => {
  const app = launchApp({ notification: NOTIFICATION });
  await app.collectTaps();

  expect(await app.collectTaps()).toEqual([]);
});
