import {expect, it} from '@jest/globals';
import {calculateEffectivePrice} from '@voltagora/domain';
import {buildProduct, NOW_MS} from '../../catalogue/testing/fixtures';
import {buildComparisonRows} from './comparisonRows';

it('marks differing and missing values, and treats constructor as an ordinary key', () => {
  const products = [
    buildProduct('1', {
      priceCents: 1000,
      specs: {Memory: '8 GB', constructor: 'Steel'},
    }),
    buildProduct('2', {priceCents: 1200, specs: {Memory: '8 GB'}}),
  ].map(product => ({
    ...product,
    effectivePrice: calculateEffectivePrice(product, [], NOW_MS),
  }));

  expect(buildComparisonRows(products)).toEqual([
    {label: 'Price', values: ['€10.00', '€12.00'], isDifferent: true},
    {
      label: 'Availability',
      values: ['In stock', 'In stock'],
      isDifferent: false,
    },
    {label: 'Memory', values: ['8 GB', '8 GB'], isDifferent: false},
    {label: 'constructor', values: ['Steel', '–'], isDifferent: true},
  ]);
});
