import type { ConnectionType, Connectivity } from '../../src/platform/Connectivity';

function getConnectionType(): ConnectionType {
  return navigator.onLine ? 'wifi' : 'none';
}

/** Follows the Offline switch of the browser's developer tools. */
export const browserConnectivity: Connectivity = {
  getConnectionType: async () => getConnectionType(),
  addChangeListener(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(getConnectionType()), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};
