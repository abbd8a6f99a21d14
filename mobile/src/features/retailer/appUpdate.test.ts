import {expect, it} from '@jest/globals';
import {findAppUpdate} from './appUpdate';

const STORE_URLS = {
  androidStoreUrl: 'https://store.example/android',
  iosStoreUrl: 'https://store.example/ios',
};

it.each([
  ['1.10.0', '1.10.0', '1.0.0', null],
  ['1.10.0', '1.9.0', '1.0.0', null],
  ['1.9.0', '1.10.0', '1.9.0', {version: '1.10.0', isRequired: false}],
  ['1.9.0', '2.0.0', '1.10.0', {version: '2.0.0', isRequired: true}],
  ['1.0.0', '1.0.0', '1.1.0', {version: '1.1.0', isRequired: true}],
])(
  'compares %s with latest %s and minimum %s',
  (appVersion, latest, minimum, expectedUpdate) => {
    expect(
      findAppUpdate(
        {...STORE_URLS, latest, minimum},
        {appVersion, operatingSystem: 'ios'},
      ),
    ).toEqual(
      expectedUpdate && {...expectedUpdate, storeUrl: STORE_URLS.iosStoreUrl},
    );
  },
);

it('finds no update when the retailer has set no versions', () => {
  expect(
    findAppUpdate(null, {appVersion: '1.0.0', operatingSystem: 'android'}),
  ).toBeNull();
});
