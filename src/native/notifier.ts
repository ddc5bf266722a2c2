import {
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';

import type { Notifier } from '../platform/Notifier';

export const notifier: Notifier = {
  async requestPermission() {
    const { status } = await getPermissionsAsync();
    if (status === PermissionStatus.UNDETERMINED) await requestPermissionsAsync();
  },
  async showNotification(notification) {
    const { granted } = await getPermissionsAsync();
    if (granted) await scheduleNotificationAsync({ content: notification, trigger: null });
  },
};
