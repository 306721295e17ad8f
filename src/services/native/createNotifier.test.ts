import { AlarmType, AuthorizationStatus } from '@notifee/react-native';
import { NativeModules } from 'react-native';
import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { createNotifier } from './createNotifier';

// Runs notifee's own JavaScript, validators included, as Android over a mock native module.
jest.mock('@notifee/react-native', () => {
  const ReactNative = require('react-native');
  ReactNative.Platform.OS = 'android';
  ReactNative.NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(),
    createTriggerNotification: jest.fn().mockResolvedValue(),
    displayNotification: jest.fn().mockResolvedValue(),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const ITEM = { id: 'due-1', title: 'Pool test', body: 'Due at 09:00', data: { taskId: 'task-1' } };

let deviceStorage;
let notifier;

function setAuthorizationStatus(authorizationStatus) {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
}

beforeEach(async () => {
  deviceStorage = new FakeKeyValueStore();
  notifier = createNotifier(deviceStorage);
  await notifier.register('first-token');
  jest.clearAllMocks();
});

describe('register', () => {
  it('keeps alerts when the same token is registered after a restart', async () => {
    await createNotifier(deviceStorage).register('first-token');

    expect(nativeModule.cancelAllNotifications).not.toHaveBeenCalled();
  });

  it.each(['second-token', null])('removes all alerts when the token becomes %s', async token => {
    await notifier.register(token);

    expect(nativeModule.cancelAllNotifications).toHaveBeenCalled();
  });

  it('does not store the token', () => {
    expect([...deviceStorage.values.values()].join()).not.toContain('first-token');
  });
});

describe('schedule', () => {
  it('displays an item with no triggerAt, with a press action that opens the app', async () => {
    await notifier.schedule(ITEM);

    expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
      ...ITEM,
      android: { smallIcon: 'ic_notification', pressAction: { launchActivity: 'default' } },
    });
  });

  it('uses an inexact alarm for a future item', async () => {
    const triggerAt = Date.now() + 3_600_000;

    await notifier.schedule({ ...ITEM, triggerAt });

    expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: triggerAt,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('ignores an item whose triggerAt has passed', async () => {
    await notifier.schedule({ ...ITEM, triggerAt: Date.now() - 1 });

    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });

  it('escapes HTML in the title', async () => {
    await notifier.schedule({ ...ITEM, title: 'Pools & spas: pH <b' });

    expect(nativeModule.displayNotification.mock.lastCall[0].title).toBe(
      'Pools &amp; spas: pH &lt;b',
    );
  });
});

describe('getPermission', () => {
  it('is undetermined when Android reports DENIED before any request', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    expect(await notifier.getPermission()).toBe('undetermined');
  });

  it('is denied after the user refuses', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    await notifier.requestPermission();

    expect(await notifier.getPermission()).toBe('denied');
  });

  it('is granted with no request where the system grants it by default', async () => {
    setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

    expect(await notifier.getPermission()).toBe('granted');
  });
});
