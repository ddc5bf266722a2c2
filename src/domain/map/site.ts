import { sortBy } from 'es-toolkit';

import type { Coordinates, Customer } from '../customer';
import type { Task, TaskId } from '../task';

/** Where one task takes place. */
export interface Site extends Pick<Task, 'plannedStart'>, Pick<Customer, 'street' | 'city' | 'coordinates'> {
  taskId: TaskId;
  taskName: string;
  customerName: string | null;
  isDone: boolean;
}

export interface NearbySite extends Site {
  /** `null` when the position of the site or of the phone is unknown. */
  distanceMeters: number | null;
}

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeScale = Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latitudeTerm + latitudeScale * longitudeTerm));
}

/** Sorts by distance from `position`, then by planned start. An unknown distance or start comes last. */
export function sortSites(sites: Site[], position: Coordinates | null): NearbySite[] {
  const nearbySites = sites.map((site) => ({
    ...site,
    distanceMeters: position && site.coordinates && getDistanceMeters(position, site.coordinates),
  }));
  return sortBy(nearbySites, [(site) => site.distanceMeters ?? Infinity, (site) => site.plannedStart ?? Infinity]);
}
