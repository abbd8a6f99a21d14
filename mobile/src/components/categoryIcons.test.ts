import {describe, expect, it} from '@jest/globals';
import {getCategoryIcon} from './categoryIcons';

describe('getCategoryIcon', () => {
  it.each([
    ['Cell Phones', 'cellphone'],
    ['HEADPHONES', 'headphones'],
    ['Car Audio', 'car-outline'],
    ['Memory Cards', 'tag-outline'],
  ])('maps %s to %s', (name, expectedIcon) => {
    expect(getCategoryIcon(name)).toBe(expectedIcon);
  });
});
