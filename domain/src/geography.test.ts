import {expect, test} from 'vitest';
import {calculateDistanceKm} from './geography';

test.each([
  [
    'Athens to Thessaloniki',
    {lat: 37.9838, lng: 23.7275},
    {lat: 40.6401, lng: 22.9444},
    303,
  ],
  ['across the antimeridian', {lat: 0, lng: 179.5}, {lat: 0, lng: -179.5}, 111],
  ['pole to pole', {lat: 90, lng: 0}, {lat: -90, lng: 0}, 20015],
])('calculateDistanceKm measures %s', (_name, from, to, expectedKm) => {
  expect(Math.round(calculateDistanceKm(from, to))).toBe(expectedKm);
});
