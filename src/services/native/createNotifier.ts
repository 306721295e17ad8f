import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { NIL, v5 as createNameBasedUuid } from 'uuid';
import palette from '../../theme/palette.json';
import type { NotificationPermission, Notifier, NotifierItem } from '../Notifier';
import type { KeyValueStore } from '../Services';
import { subscribeToTaps } from './notificationTaps';

const CHANNEL = { id: 'alerts', name: 'Reminders and alerts', importance: AndroidImportance.HIGH };
const TOKEN_HASH_KEY = 'notifierTokenHash';
const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/** Notifee parses the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function buildNotification({ id, title, body, data }: NotifierItem): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: palette.light.action,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function createNotifier(deviceStorage: KeyValueStore): Notifier {
  return {
    async register(token) {
      // deviceStorage is not encrypted, so it holds a one-way hash of the token.
      const tokenHash = token === null ? '' : createNameBasedUuid(token, NIL);
      if (token === null || tokenHash !== (await deviceStorage.getItem(TOKEN_HASH_KEY))) {
        await notifee.cancelAllNotifications();
        await deviceStorage.setItem(TOKEN_HASH_KEY, tokenHash);
      }
    },

    async schedule(item) {
      await notifee.createChannel(CHANNEL);
      if (item.triggerAt === undefined) {
        await notifee.displayNotification(buildNotification(item));
      } else if (item.triggerAt > Date.now()) {
        await notifee.createTriggerNotification(buildNotification(item), {
          type: TriggerType.TIMESTAMP,
          timestamp: item.triggerAt,
          // An exact alarm is silently dropped without a permission that Android 14 withholds.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      }
    },

    onReceive: subscribeToTaps,

    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    async cancelScheduled(ids) {
      if (ids.length > 0) {
        await notifee.cancelTriggerNotifications(ids);
      }
    },

    async getPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      // Android reports DENIED before the first request.
      const isUnrequested =
        Platform.OS === 'android' &&
        authorizationStatus === AuthorizationStatus.DENIED &&
        (await deviceStorage.getItem(HAS_REQUESTED_KEY)) === null;
      return isUnrequested ? 'undetermined' : PERMISSIONS[authorizationStatus];
    },

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      await deviceStorage.setItem(HAS_REQUESTED_KEY, 'true');
      return PERMISSIONS[authorizationStatus];
    },
  };
}
