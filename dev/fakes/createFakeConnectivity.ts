import type { ConnectionType, Connectivity } from '../../src/platform/Connectivity';

export interface FakeConnectivity extends Connectivity {
  /** Changes the connection and notifies the listeners. */
  setConnectionType(connectionType: ConnectionType): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(connectionType: ConnectionType) => void>();
  let currentType: ConnectionType = 'wifi';

  return {
    getConnectionType: async () => currentType,
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnectionType(connectionType) {
      currentType = connectionType;
      listeners.forEach((listener) => listener(connectionType));
    },
  };
}
