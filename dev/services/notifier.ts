import type {
  NotificationPermission,
  Notifier,
  NotifierItem,
  NotifierMessage,
} from '../../src/services/Notifier';
import { deviceSettings } from '../deviceSettings';
import { storageKeys } from '../storageKeys';
import { createStoredState } from '../storedState';

interface NotifierState {
  token: string | null;
  isPermissionRequested: boolean;
  scheduledItems: NotifierItem[];
  displayedItems: NotifierItem[];
}

export const notifierState = createStoredState<NotifierState>(storageKeys.notifier, {
  token: null,
  isPermissionRequested: false,
  scheduledItems: [],
  displayedItems: [],
});

const { getState, updateState } = notifierState;
const handlers = new Set<(message: NotifierMessage) => void>();

function excludeIds(items: NotifierItem[], ids: string[]): NotifierItem[] {
  return items.filter(item => !ids.includes(item.id));
}

function getPermission(): NotificationPermission {
  if (deviceSettings.getState().areNotificationsDenied) {
    return 'denied';
  }
  return getState().isPermissionRequested ? 'granted' : 'undetermined';
}

function cancelScheduled(ids: string[]): void {
  updateState({ scheduledItems: excludeIds(getState().scheduledItems, ids) });
}

function displayAlert(item: NotifierItem): void {
  cancelScheduled([item.id]);
  if (getPermission() === 'granted') {
    updateState({ displayedItems: [item, ...excludeIds(getState().displayedItems, [item.id])] });
  }
}

export function displayDueAlerts(): void {
  getState()
    .scheduledItems.filter(({ triggerAt = 0 }) => triggerAt <= Date.now())
    .forEach(displayAlert);
}

export function dismissAlert(id: string): void {
  updateState({ displayedItems: excludeIds(getState().displayedItems, [id]) });
}

export function openAlert({ id, data }: NotifierItem): void {
  dismissAlert(id);
  handlers.forEach(handler => handler({ id, data }));
}

export const notifier: Notifier = {
  async register(token) {
    if (token === null || token !== getState().token) {
      updateState({ token, scheduledItems: [], displayedItems: [] });
    }
  },
  async schedule(item) {
    if (item.triggerAt === undefined) {
      displayAlert(item);
    } else if (item.triggerAt > Date.now()) {
      updateState({ scheduledItems: [...excludeIds(getState().scheduledItems, [item.id]), item] });
    }
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  listScheduledIds: async () => getState().scheduledItems.map(item => item.id),
  cancelScheduled: async ids => cancelScheduled(ids),
  getPermission: async () => getPermission(),
  async requestPermission() {
    updateState({ isPermissionRequested: true });
    return getPermission();
  },
};
