export type NotificationPermission = "granted" | "undetermined" | "denied";

export interface LocalReminder {
  /** Scheduling an id again replaces its reminder. */
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. A time in the past shows the reminder at once. */
  fireAtMs: number;
  /** The app route that a tap opens. */
  path: string;
}

export interface PushMessage {
  /** The app route that the message is about, such as /rides/<id>. */
  path: string;
  /** True when the rider tapped the notification, false when it arrived with the app in front. */
  isOpened: boolean;
}

export interface PushService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt when the platform still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /** Prepares this phone to show notifications. */
  register(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  schedule(reminder: LocalReminder): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  /** Removes a reminder that is already displayed. */
  dismissReminder(reminderId: string): Promise<void>;
  /** Removes every scheduled and every displayed reminder. */
  cancelAllReminders(): Promise<void>;
}
