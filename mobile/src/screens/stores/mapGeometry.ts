import type {Coordinates, Store} from '@voltagora/domain';
import Supercluster from 'supercluster';
import type {MapRegion} from '../../platform';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 52;
const MIN_SPAN_DEGREES = 0.06;
/** Leaves room for the pins at the edges of a region. */
const REGION_PADDING_FACTOR = 1.45;

export type MapPoint =
  | {type: 'store'; store: Store}
  | ({type: 'cluster'; clusterId: number; count: number} & Coordinates);

/** Returns a region that shows all of `positions`, which must not be empty. */
export function calculateRegion(
  positions: readonly Coordinates[],
  minSpanDegrees = MIN_SPAN_DEGREES,
): MapRegion {
  function measureAxis(
    axis: keyof Coordinates,
    maxSpan: number,
  ): [number, number] {
    const values = positions.map(position => position[axis]);
    const min = values.reduce((left, right) => Math.min(left, right));
    const max = values.reduce((left, right) => Math.max(left, right));
    const span = Math.max(minSpanDegrees, (max - min) * REGION_PADDING_FACTOR);
    return [(min + max) / 2, Math.min(span, maxSpan)];
  }
  const [lat, latDelta] = measureAxis('lat', 170);
  const [lng, lngDelta] = measureAxis('lng', 350);
  return {lat, lng, latDelta, lngDelta};
}

/** Groups stores whose pins would overlap, so the number of markers depends only on the size of the map. */
export class StoreClusters {
  private readonly index = new Supercluster<{store: Store}>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
  });

  constructor(stores: readonly Store[]) {
    this.index.load(
      stores.map(store => ({
        type: 'Feature',
        properties: {store},
        geometry: {type: 'Point', coordinates: [store.lng, store.lat]},
      })),
    );
  }

  /** Returns the points in `region` and just outside it, on a map that is `mapWidth` points wide. */
  listPoints(
    {lat, lng, latDelta, lngDelta}: MapRegion,
    mapWidth: number,
  ): MapPoint[] {
    const zoom = Math.round(
      Math.log2((360 * mapWidth) / (lngDelta * TILE_SIZE)),
    );
    const [latRadius, lngRadius] = [latDelta * 0.6, lngDelta * 0.6];
    return this.index
      .getClusters(
        [lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius],
        zoom,
      )
      .map(({properties, geometry}) => {
        const [pointLng = 0, pointLat = 0] = geometry.coordinates;
        return 'cluster' in properties
          ? {
              type: 'cluster',
              clusterId: properties.cluster_id,
              count: properties.point_count,
              lat: pointLat,
              lng: pointLng,
            }
          : {type: 'store', store: properties.store};
      });
  }

  getClusterRegion(clusterId: number): MapRegion {
    const leaves = this.index.getLeaves(clusterId, Infinity);
    return calculateRegion(
      leaves.map(leaf => leaf.properties.store),
      0.001,
    );
  }
}
