import {describe, expect, it} from '@jest/globals';
import {buildOffer} from '../../catalogue/testing/fixtures';
import {formatTimeLeft, listOffersEndingSoon} from './offerPeriod';
import {
  listNewOffers,
  MAX_SEEN_OFFER_COUNT,
  offersSeen,
  offersSlice,
} from './offersSlice';

// Without an offset, these are in device time.
function buildOfferUntil(validUntil: string) {
  return buildOffer(validUntil, {
    validUntil,
    expiresAt: new Date(`${validUntil}T24:00`).toISOString(),
  });
}

describe('offer period', () => {
  it.each([
    ['2030-01-20T23:59:30', 'Ends in 1 minute'],
    ['2030-01-20T23:01', 'Ends in 59 minutes'],
    ['2030-01-20T00:01', 'Ends in 23 hours'],
    ['2030-01-19T23:59', 'Ends tomorrow'],
    ['2030-01-14T09:00', 'Ends Sunday'],
    ['2030-01-13T09:00', 'Ends 20 Jan'],
    ['2029-12-30T09:00', 'Ends 20 Jan 2030'],
  ])('at %s reads "%s"', (now, expectedText) => {
    expect(formatTimeLeft(buildOfferUntil('2030-01-20'), Date.parse(now))).toBe(
      expectedText,
    );
  });

  it('lists the offers that end within three days, the earliest first', () => {
    const offers = ['2030-01-12', '2030-01-13', '2030-01-10'].map(
      buildOfferUntil,
    );
    expect(
      listOffersEndingSoon(offers, Date.parse('2030-01-10T12:00')),
    ).toEqual([offers[2], offers[0]]);
  });
});

describe('seen offers', () => {
  it('marks only later offers as new, also past the storage limit', () => {
    const offers = Array.from(
      {length: MAX_SEEN_OFFER_COUNT + 10},
      (_value, index) => buildOffer(String(index)),
    );
    const {seenIds} = offersSlice.reducer(
      undefined,
      offersSeen(offers.map(({id}) => id)),
    );
    const laterOffer = buildOffer('later');
    expect(seenIds).toHaveLength(MAX_SEEN_OFFER_COUNT);
    expect(listNewOffers([laterOffer, ...offers], new Set(seenIds))).toEqual([
      laterOffer,
    ]);
  });
});
