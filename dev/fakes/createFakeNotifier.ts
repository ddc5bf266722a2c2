import type { Notifier } from '../../src/platform/Notifier';

export interface FakeNotifier extends Notifier {
  hasRequestedPermission: boolean;
  notifications: { title: string; body: string }[];
}

export function createFakeNotifier(): FakeNotifier {
  const notifier: FakeNotifier = {
    hasRequestedPermission: false,
    notifications: [],
    async requestPermission() {
      notifier.hasRequestedPermission = true;
    },
    async showNotification(notification) {
      notifier.notifications.push(notification);
    },
  };
  return notifier;
}
