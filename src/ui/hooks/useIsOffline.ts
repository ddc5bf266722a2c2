import { useEffect, useState } from 'react';

import type { ConnectionType } from '../../platform/Connectivity';
import { useServices } from './useServices';

/** Returns whether the phone is known to have no network link. */
export function useIsOffline(): boolean {
  const { connectivity } = useServices();
  const [connectionType, setConnectionType] = useState<ConnectionType | null>(null);

  useEffect(() => {
    void connectivity.getConnectionType().then(setConnectionType);
    return connectivity.addChangeListener(setConnectionType);
  }, [connectivity]);
  return connectionType === 'none';
}
