import {describe, expect, it} from '@jest/globals';
import {formatPrice, MAX_PRICE_CENTS} from '@voltagora/domain';
import fc from 'fast-check';
import {EMPTY_FILTERS} from '../../catalogue/types';
import {
  listActiveFilters,
  parsePriceInput,
  selectPreviewValues,
} from './filterEditing';

describe('parsePriceInput', () => {
  it.each([
    ['249', 24_900],
    [' € 12,5 ', 1250],
    ['12.', 1200],
    ['.99', 99],
    ['1.299', 129_900],
    ['1 299,00 €', 129_900],
    ['', null],
    ['-5', undefined],
    ['0.999', undefined],
    ['cheap', undefined],
  ])('parses %j as %j', (text, expectedCents) => {
    expect(parsePriceInput(text)).toBe(expectedCents);
  });

  it('inverts formatPrice, with either separator convention', () => {
    fc.assert(
      fc.property(fc.nat(MAX_PRICE_CENTS), cents => {
        const text = formatPrice(cents);
        const swappedText = text.replace(/[.,]/g, separator =>
          separator === '.' ? ',' : '.',
        );
        expect([text, swappedText].map(parsePriceInput)).toEqual([
          cents,
          cents,
        ]);
      }),
      {seed: 1},
    );
  });
});

describe('listActiveFilters', () => {
  it('labels each filter and removes only that filter', () => {
    const labels = [
      'Online',
      'From €100',
      'Up to €249.90',
      '16 GB',
      'Touchscreen: Yes',
    ];
    const activeFilters = listActiveFilters({
      onlineOnly: true,
      minPriceCents: 10_000,
      maxPriceCents: 24_990,
      specs: [
        {key: 'Memory', value: '16 GB'},
        {key: 'Touchscreen', value: 'Yes'},
      ],
    });
    expect(activeFilters.map(filter => filter.label)).toEqual(labels);
    for (const {label, remainingFilters} of activeFilters) {
      expect(
        listActiveFilters(remainingFilters).map(filter => filter.label),
      ).toEqual(labels.filter(other => other !== label));
    }
  });
});

describe('selectPreviewValues', () => {
  it('keeps the selected and the nine most frequent of 300 values, in order', () => {
    const values = Array.from({length: 300}, (_, count) => ({
      value: `${count} W`,
      count,
    }));
    const preview = selectPreviewValues(
      {key: 'Power', values},
      {...EMPTY_FILTERS, specs: [{key: 'Power', value: '3 W'}]},
    );
    expect(preview).toEqual([values[3], ...values.slice(-9)]);
  });
});
