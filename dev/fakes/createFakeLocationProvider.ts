import type { LocationProvider, Position } from '../../src/platform/LocationProvider';

export interface FakeLocationProvider extends LocationProvider {
  /** `null`, the default, stands for a denied permission. */
  position: Position | null;
}

export function createFakeLocationProvider(position: Position | null = null): FakeLocationProvider {
  const locationProvider: FakeLocationProvider = { position, getPosition: async () => locationProvider.position };
  return locationProvider;
}
