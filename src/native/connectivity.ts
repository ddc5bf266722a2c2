import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionType, Connectivity } from '../platform/Connectivity';

function getConnectionType({ isConnected, type }: NetInfoState): ConnectionType {
  // `isConnected` is null while the state is unknown. A request then shows whether there is a connection.
  if (isConnected === false) return 'none';
  return type === NetInfoStateType.cellular ? 'cellular' : 'wifi';
}

export function createConnectivity(): Connectivity {
  // The reachability check polls a public host, which a company network may block.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // iOS sends no network event to a suspended app, so the state that NetInfo.fetch caches can be stale.
    getConnectionType: async () => getConnectionType(await NetInfo.refresh()),
    addChangeListener(listener) {
      // NetInfo also emits on subscription, on refresh and when the signal strength changes.
      let previousType: ConnectionType | null = null;
      return NetInfo.addEventListener((state) => {
        const connectionType = getConnectionType(state);
        const hasChanged = previousType !== null && connectionType !== previousType;
        previousType = connectionType;
        if (hasChanged) listener(connectionType);
      });
    },
  };
}
