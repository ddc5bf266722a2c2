import Supercluster from 'supercluster';

import type { Coordinates } from '../customer';
import type { Region } from './region';
import type { Site } from './site';

export type LocatedSite = Site & { coordinates: Coordinates };

export type PinIndex = Supercluster<{ site: LocatedSite }, object>;

/** One site, or a cluster of sites. */
export interface Pin {
  id: string;
  position: Coordinates;
  siteCount: number;
  listSites(): LocatedSite[];
}

/** Of a tile 512 units wide, which spans one to two widths of the map. It is about the width of a pin. */
const CLUSTER_RADIUS = 88;
/** Sites within about 50 m stay one pin, which lists them. Every further level is another pass over all sites. */
const MAX_CLUSTER_ZOOM = 17;
/** Without a JIT compiler, small leaves cluster faster than the default of 64 points. */
const INDEX_NODE_SIZE = 16;

export function isLocated(site: Site): site is LocatedSite {
  return site.coordinates !== null;
}

/** A site without coordinates gets no pin. */
export function createPinIndex(sites: Site[]): PinIndex {
  const index: PinIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
    nodeSize: INDEX_NODE_SIZE,
  });
  return index.load(
    sites.filter(isLocated).map((site) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [site.coordinates.longitude, site.coordinates.latitude] },
      properties: { site },
    })),
  );
}

/** Lists the pins of `region` and of its surroundings, which a pan brings into view. */
export function listPins(index: PinIndex, { latitude, longitude, latitudeDelta, longitudeDelta }: Region): Pin[] {
  const zoom = Math.min(Math.log2(360 / Math.max(latitudeDelta, longitudeDelta)), MAX_CLUSTER_ZOOM);
  const features = index.getClusters(
    [longitude - longitudeDelta, latitude - latitudeDelta, longitude + longitudeDelta, latitude + latitudeDelta],
    zoom,
  );

  return features.map(({ geometry, properties }) => {
    if ('site' in properties) {
      const { site } = properties;
      return { id: site.taskId, position: site.coordinates, siteCount: 1, listSites: () => [site] };
    }
    const [clusterLongitude = 0, clusterLatitude = 0] = geometry.coordinates;
    return {
      id: `cluster-${properties.cluster_id}`,
      position: { latitude: clusterLatitude, longitude: clusterLongitude },
      siteCount: properties.point_count,
      listSites: () => index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.site),
    };
  });
}
