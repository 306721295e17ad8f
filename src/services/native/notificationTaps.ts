import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import type { NotifierMessage } from '../Notifier';

type TapHandler = (message: NotifierMessage) => void;

const handlers = new Set<TapHandler>();
/** Taps that arrived before the app subscribed. */
const pendingMessages: NotifierMessage[] = [];
/** The tap that launches the app can arrive as an event, as the initial notification, or as both. */
const unpairedTapSources = new Map<string, 'event' | 'launch'>();
let launchTapLookup: Promise<void> | undefined;

function publishTap({ id, data = {} }: Notification, source: 'event' | 'launch') {
  if (!id) {
    return;
  }
  const previousSource = unpairedTapSources.get(id);
  if (previousSource && previousSource !== source) {
    unpairedTapSources.delete(id);
    return;
  }
  unpairedTapSources.set(id, source);

  const entries = Object.entries(data).map(([key, value]) => [key, String(value)]);
  const message = { id, data: Object.fromEntries(entries) };
  if (handlers.size === 0) {
    pendingMessages.push(message);
  }
  handlers.forEach(handler => handler(message));
}

async function handleEvent({ type, detail }: Event) {
  if (type === EventType.PRESS && detail.notification) {
    publishTap(detail.notification, 'event');
  }
}

/** Call from the entry point: Android delivers background events with no component mounted. */
export function listenForNotificationTaps(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

async function publishLaunchTap() {
  const initialNotification = await notifee.getInitialNotification().catch(() => null);
  if (initialNotification) {
    publishTap(initialNotification.notification, 'launch');
  }
}

export function subscribeToTaps(handler: TapHandler): () => void {
  handlers.add(handler);
  pendingMessages.splice(0).forEach(message => handler(message));
  // Android reads the initial notification from the activity, which may not exist at start-up.
  launchTapLookup ??= publishLaunchTap();
  return () => {
    handlers.delete(handler);
  };
}
