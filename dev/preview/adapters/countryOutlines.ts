import type {Position} from 'geojson';
import * as leaflet from 'leaflet';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
// Natural Earth's public-domain outlines at 1:10 million.
import atlasUrl from 'world-atlas/countries-10m.json?url';

type WorldAtlas = Topology<{countries: GeometryCollection}>;

/** Shifts a ring that crosses the antimeridian, which would otherwise span the whole map. */
function convertRing(ring: Position[]): leaflet.LatLngTuple[] {
  const isWrapped = ring.some(([lng = 0]) => lng > 170);
  return ring.map(([lng = 0, lat = 0]) => [
    lat,
    isWrapped && lng < 0 ? lng + 360 : lng,
  ]);
}

async function loadPolygons(): Promise<leaflet.Polygon[]> {
  const atlas: WorldAtlas = await (await fetch(atlasUrl)).json();
  return feature(atlas, atlas.objects.countries)
    .features.flatMap(({geometry}) => {
      if (geometry.type === 'Polygon') {
        return [geometry.coordinates];
      }
      return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
    })
    .map(rings =>
      leaflet.polygon(rings.map(convertRing), {
        className: 'map-land',
        interactive: false,
      }),
    );
}

/** Keeps only the polygons in view on `map`, since Leaflet projects every layer at each zoom. */
export async function addCountryOutlines(
  map: leaflet.Map,
  signal: AbortSignal,
): Promise<void> {
  const polygons = await loadPolygons();

  function showVisiblePolygons(): void {
    const bounds = map.getBounds().pad(1);
    for (const polygon of polygons) {
      if (bounds.intersects(polygon.getBounds())) {
        polygon.addTo(map);
      } else {
        polygon.remove();
      }
    }
  }

  if (!signal.aborted) {
    showVisiblePolygons();
    map.on('moveend', showVisiblePolygons);
  }
}
