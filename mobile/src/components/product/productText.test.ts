import {expect, it} from '@jest/globals';
import {buildProduct} from '../../catalogue/testing/fixtures';
import {splitProductName} from './productText';

it.each([
  ['Norvik AeroBook 14', 'AeroBook 14'],
  ['NORVIK® - AeroBook 14', 'AeroBook 14'],
  ['NorvikBook 14', 'NorvikBook 14'],
  ['Sleeve for Norvik laptops', 'Sleeve for Norvik laptops'],
  ['Norvik', 'Norvik'],
])('splitProductName gives %s the model %s', (name, model) => {
  expect(
    splitProductName(buildProduct('1', {name, specs: {Brand: 'Norvik'}})),
  ).toEqual({brand: 'Norvik', model});
});
