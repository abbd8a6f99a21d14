import type {Coordinates, Store} from '@voltagora/domain';
import Supercluster from 'supercluster';
import type {MapRegion} from '../../platform';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 46;
const MAX_CLUSTER_ZOOM = 16;
const MIN_SPAN_DEGREES = 0.04;
const MIN_CLUSTER_SPAN_DEGREES = 0.001;
/** Leaves room for the pins at the edges of a region. */
const REGION_PADDING_FACTOR = 1.3;

type ClusterIndex = Supercluster<{store: Store}>;

interface ClusterPoint extends Coordinates {
  type: 'cluster';
  clusterId: number;
  count: number;
  /** Returns the region that shows the stores of this cluster. */
  getRegion(): MapRegion;
}

export type MapPoint = {type: 'store'; store: Store} | ClusterPoint;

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

function convertFeature(
  {properties, geometry}: ReturnType<ClusterIndex['getClusters']>[number],
  index: ClusterIndex,
): MapPoint {
  if (!('cluster' in properties)) {
    return {type: 'store', store: properties.store};
  }
  const {cluster_id: clusterId, point_count: count} = properties;
  const [lng = 0, lat = 0] = geometry.coordinates;
  const getRegion = (): MapRegion =>
    calculateRegion(
      index.getLeaves(clusterId, count).map(leaf => leaf.properties.store),
      MIN_CLUSTER_SPAN_DEGREES,
    );
  return {type: 'cluster', clusterId, count, lat, lng, getRegion};
}

/** Groups stores whose pins would overlap, so the number of markers depends only on the size of the map. */
export class StoreClusters {
  private readonly indexesByZoom = new Map<number, ClusterIndex>();

  constructor(private readonly stores: readonly Store[]) {}

  /** Returns the points in `region` and just outside it, on a map that is `mapWidth` points wide. */
  listPoints(
    {lat, lng, latDelta, lngDelta}: MapRegion,
    mapWidth: number,
  ): MapPoint[] {
    const zoom = Math.round(
      Math.log2((360 * mapWidth) / (lngDelta * TILE_SIZE)),
    );
    const index = this.loadIndex(Math.max(0, Math.min(zoom, MAX_CLUSTER_ZOOM)));
    const [latRadius, lngRadius] = [latDelta * 0.6, lngDelta * 0.6];
    return index
      .getClusters(
        [lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius],
        zoom,
      )
      .map(feature => convertFeature(feature, index));
  }

  // Indexes one zoom level at a time, since building all of them delays the first frame.
  private loadIndex(zoom: number): ClusterIndex {
    const index =
      this.indexesByZoom.get(zoom) ??
      new Supercluster<{store: Store}>({
        extent: TILE_SIZE,
        radius: CLUSTER_RADIUS,
        minZoom: zoom,
        maxZoom: zoom,
      }).load(
        this.stores.map(store => ({
          type: 'Feature',
          properties: {store},
          geometry: {type: 'Point', coordinates: [store.lng, store.lat]},
        })),
      );
    this.indexesByZoom.set(zoom, index);
    return index;
  }
}
