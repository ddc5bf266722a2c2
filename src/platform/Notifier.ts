export interface Notifier {
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(): Promise<void>;
  /** Shows a local notification. Does nothing without the permission. */
  showNotification(notification: { title: string; body: string }): Promise<void>;
}
