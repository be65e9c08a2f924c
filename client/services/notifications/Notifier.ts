export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  fireAt: number;
}

/** Local notifications, which the system delivers while the app is closed. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt when the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  /** Names the Android notification channel in the user's language. */
  setChannelName(name: string): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces a scheduled notification with the same id. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Calls `listener` when the user taps a notification. Returns a function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}
