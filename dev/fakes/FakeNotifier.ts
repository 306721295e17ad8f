import type {
  NotificationPermission,
  Notifier,
  NotifierItem,
  NotifierMessage,
} from '../../src/services/Notifier';

/** Android's limit on pending triggers; iOS allows 64. */
const MAX_SCHEDULED_COUNT = 50;

export class FakeNotifier implements Notifier {
  readonly registeredTokens: (string | null)[] = [];
  readonly scheduledItems = new Map<string, NotifierItem>();
  displayedItems: NotifierItem[] = [];
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system prompt, which appears only while `permission` is undetermined. */
  promptAnswer: NotificationPermission = 'granted';
  private readonly handlers = new Set<(message: NotifierMessage) => void>();
  private readonly pendingMessages: NotifierMessage[] = [];

  /** Simulates a tap on an alert. With no handler yet, it is the tap that launches the app. */
  fireReceived(message: NotifierMessage) {
    if (this.handlers.size === 0) {
      this.pendingMessages.push(message);
    }
    this.handlers.forEach(handler => handler(message));
  }

  async register(token: string | null) {
    const previousToken = this.registeredTokens.at(-1) ?? token;
    if (token === null || token !== previousToken) {
      this.scheduledItems.clear();
      this.displayedItems = [];
    }
    this.registeredTokens.push(token);
  }

  async schedule(item: NotifierItem) {
    this.validateItem(item);
    if (item.triggerAt === undefined) {
      this.displayedItems.push(item);
    } else if (item.triggerAt > Date.now()) {
      this.scheduledItems.set(item.id, item);
    }
    if (this.scheduledItems.size > MAX_SCHEDULED_COUNT) {
      throw new Error(`More than ${MAX_SCHEDULED_COUNT} triggers are pending.`);
    }
  }

  onReceive(handler: (message: NotifierMessage) => void) {
    this.handlers.add(handler);
    this.pendingMessages.splice(0).forEach(message => handler(message));
    return () => {
      this.handlers.delete(handler);
    };
  }

  async listScheduledIds() {
    return [...this.scheduledItems.keys()];
  }

  async cancelScheduled(ids: string[]) {
    ids.forEach(id => this.scheduledItems.delete(id));
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  private validateItem({ id, data }: NotifierItem) {
    if (!id) {
      throw new Error('item.id must be a non-empty string.');
    }
    for (const [key, value] of Object.entries(data)) {
      if (typeof value !== 'string') {
        throw new Error(`item.data.${key} must be a string; received ${typeof value}.`);
      }
    }
  }
}
