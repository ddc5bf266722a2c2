import { useEffect, useState } from 'react';

import type { Position } from '../../../platform/LocationProvider';
import { useServices } from '../../hooks/useServices';

interface PositionState {
  /** `null` while locating, and when the permission is denied or there is no fix. */
  position: Position | null;
  isLocating: boolean;
}

/** Reads the phone's position once. It lives only in this state: it is neither stored nor sent. */
export function usePosition(): PositionState {
  const { locationProvider } = useServices();
  const [state, setState] = useState<PositionState>({ position: null, isLocating: true });

  useEffect(() => {
    void locationProvider.getPosition().then((position) => setState({ position, isLocating: false }));
  }, [locationProvider]);
  return state;
}
