import {describe, expect, it} from '@jest/globals';
import type {Coordinates, Store} from '@voltagora/domain';
import fc from 'fast-check';
import {calculateRegion, StoreClusters} from './mapGeometry';
import {createCityOrigin, listCities, rankStores} from './storeDistances';
import {formatDistance, parseOpeningHours} from './storeText';

function buildStores(locations: (Coordinates & {city?: string})[]): Store[] {
  return locations.map((location, index) => ({
    id: `store-${index}`,
    type: 'store',
    name: `Store ${index}`,
    address: 'Ermou 18',
    city: 'Athens',
    hours: '',
    phone: '',
    imageUrl: null,
    ...location,
  }));
}

function createPositionArbitrary(maxLat: number, maxLng: number) {
  const createAxis = (max: number) =>
    fc.integer({min: -max * 1000, max: max * 1000}).map(value => value / 1000);
  return fc.record({lat: createAxis(maxLat), lng: createAxis(maxLng)});
}

// The chord through the unit sphere increases with the great-circle distance.
function calculateChordLength(from: Coordinates, to: Coordinates) {
  const [start, end] = [from, to].map(position => {
    const lat = (position.lat * Math.PI) / 180;
    const lng = (position.lng * Math.PI) / 180;
    return [
      Math.cos(lat) * Math.cos(lng),
      Math.cos(lat) * Math.sin(lng),
      Math.sin(lat),
    ];
  });
  return Math.hypot(...start!.map((value, index) => value - end![index]!));
}

describe('rankStores', () => {
  it('orders every store by great-circle distance, across the poles and the antimeridian', () => {
    const positionArbitrary = createPositionArbitrary(90, 180);
    fc.assert(
      fc.property(
        fc.array(positionArbitrary, {minLength: 1}).map(buildStores),
        positionArbitrary,
        (stores, position) => {
          const ranked = rankStores(stores, {position, city: null}).map(
            entry => entry.store,
          );
          const expectedLengths = stores
            .map(store => calculateChordLength(position, store))
            .sort((left, right) => left - right);

          expect(new Set(ranked)).toEqual(new Set(stores));
          ranked.forEach((store, index) =>
            expect(calculateChordLength(position, store)).toBeCloseTo(
              expectedLengths[index]!,
              9,
            ),
          );
        },
      ),
      {seed: 9, numRuns: 200},
    );
  });

  it('starts at the most central store of a city, and gives distances only outside that city', () => {
    const stores = buildStores([
      {lat: 37.9, lng: 23.7},
      {lat: 38.0, lng: 23.7},
      {lat: 38.2, lng: 23.7},
      {lat: 40.0, lng: 23.7, city: 'Sithonia'},
    ]);
    const entries = rankStores(
      stores,
      createCityOrigin(listCities(stores)[0]!),
    );
    expect(
      entries.map(({store, distanceKm}) => [
        store.id,
        distanceKm && Math.round(distanceKm),
      ]),
    ).toEqual([
      ['store-1', null],
      ['store-0', null],
      ['store-2', null],
      ['store-3', 222],
    ]);
  });
});

it('lists spellings of one city once, and distant cities of one name separately', () => {
  const stores = buildStores([
    {city: 'Portland', lat: 45.52, lng: -122.68},
    {city: 'Portland', lat: 43.66, lng: -70.26},
    {city: 'Αθήνα', lat: 37.98, lng: 23.73},
    {city: 'ΑΘΗΝΑ', lat: 38.04, lng: 23.8},
  ]);
  expect(
    listCities(stores).map(city => [city.name, city.stores.length]),
  ).toEqual([
    ['Portland', 1],
    ['Portland', 1],
    ['Αθήνα', 2],
  ]);
});

it('shows every store exactly once in the initial region, with a bounded number of markers', () => {
  fc.assert(
    fc.property(
      fc
        .array(createPositionArbitrary(50, 100), {
          minLength: 1,
          maxLength: 600,
          size: 'max',
        })
        .map(buildStores),
      stores => {
        const points = new StoreClusters(stores).listPoints(
          calculateRegion(stores),
          360,
        );
        const storeCount = points.reduce(
          (sum, point) => sum + (point.type === 'cluster' ? point.count : 1),
          0,
        );
        expect(storeCount).toBe(stores.length);
        expect(points.length).toBeLessThan(80);
      },
    ),
    {seed: 9, numRuns: 25},
  );
});

it.each([
  [0, '10 m'],
  [0.634, '630 m'],
  [0.996, '1.0 km'],
  [9.96, '10 km'],
  [8123.4, '8,123 km'],
])('formats %d km as %s', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});

it('splits opening hours only at a colon that ends the days', () => {
  expect(parseOpeningHours('Mon–Fri: 09:00–21:00; Sat 09:00–15:00;; ')).toEqual(
    [
      {days: 'Mon–Fri', times: '09:00–21:00'},
      {days: 'Sat 09:00–15:00', times: ''},
    ],
  );
});
