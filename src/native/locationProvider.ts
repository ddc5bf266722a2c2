import { withTimeout } from 'es-toolkit';
import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  Accuracy,
} from 'expo-location';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/time';
import type { LocationProvider } from '../platform/LocationProvider';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;

async function findLocation(): Promise<LocationObject | null> {
  const recentLocation = await getLastKnownPositionAsync({ maxAge: 2 * MINUTE_MS });
  if (recentLocation) return recentLocation;
  try {
    // A lower accuracy relies on the network. The request has no timeout of its own, and stays pending in a basement.
    return await withTimeout(() => getCurrentPositionAsync({ accuracy: Accuracy.High }), POSITION_TIMEOUT_MS);
  } catch {
    return getLastKnownPositionAsync({ maxAge: 4 * HOUR_MS });
  }
}

export const locationProvider: LocationProvider = {
  async getPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return null;
    // Every request rejects while location services are switched off.
    const location = await findLocation().catch(() => null);
    return location && { latitude: location.coords.latitude, longitude: location.coords.longitude };
  },
};
