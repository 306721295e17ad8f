export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface NotifierItem {
  /** Scheduling the same id again replaces the earlier item. */
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds on the device clock. Omit to display at once; a past time is ignored. */
  triggerAt?: number;
  data: Record<string, string>;
}

export type NotifierMessage = Pick<NotifierItem, 'id' | 'data'>;

export interface Notifier {
  /**
   * Binds alerts to the account identified by `token`. Alerts that were scheduled or displayed
   * under another token are removed; null removes all of them.
   */
  register(token: string | null): Promise<void>;
  schedule(item: NotifierItem): Promise<void>;
  /** Calls `handler` once per tapped alert, including the one that launched the app. */
  onReceive(handler: (message: NotifierMessage) => void): () => void;
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(ids: string[]): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
