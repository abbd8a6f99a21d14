import {describe, expect, it} from '@jest/globals';
import {MAX_PRICE_CENTS} from '@voltagora/domain';
import {priceHistoryApi} from '../../services/priceHistoryApi';
import {launchTestApp} from '../testing/launchTestApp';
import {selectPriceSamples} from './priceHistorySlice';
import {buildPriceSeries, type PriceSample} from './priceSeries';

const DAY_MS = 86_400_000;
const SAMPLES: PriceSample[] = [
  [0, 500],
  [10 * DAY_MS, 300],
  [80 * DAY_MS, 200],
];

describe('buildPriceSeries', () => {
  it('clips an outdated history to 90 days, and ends at the current price', () => {
    const series = buildPriceSeries(SAMPLES, 250, 110 * DAY_MS);
    expect(
      series.vertices
        .map(
          ({atMs, priceCents}) => `${Math.round(atMs / DAY_MS)}:${priceCents}`,
        )
        .join(' '),
    ).toBe('20:300 80:300 80:200 110:200 110:250 110:250');
    expect(series).toMatchObject({
      isFullPeriod: true,
      lowestCents: 200,
      highestCents: 300,
    });
  });

  it('keeps the vertices in order when the device clock is behind', () => {
    const {vertices, isFullPeriod} = buildPriceSeries(SAMPLES, 200, 5 * DAY_MS);
    const times = vertices.map(({atMs}) => atMs);
    expect(times).toEqual([...times].sort((left, right) => left - right));
    expect(isFullPeriod).toBe(false);
  });
});

describe('stored price histories', () => {
  it('keep the most recent products within the storage limit', async () => {
    const app = await launchTestApp();
    const points = Array.from({length: 2500}, (_value, index) => ({
      at: new Date(2e12 + index).toISOString(),
      price: MAX_PRICE_CENTS / 100,
    }));
    for (const productId of 'abcdefghijkl') {
      app.injectFault(`GET /products/${productId}/price-history`, () => ({
        status: 200,
        data: {points},
      }));
      await app.runAction(
        priceHistoryApi.endpoints.getPriceHistory.initiate({
          productId,
          priceCents: 1,
        }),
      );
    }
    expect(await app.services.flushState()).toBe(true);

    const state = (await app.relaunchApp()).store.getState();
    expect(selectPriceSamples(state, 'l')?.at(-1)).toEqual([
      2e12 + 2499,
      MAX_PRICE_CENTS,
    ]);
    expect(selectPriceSamples(state, 'a')).toBeUndefined();
  });
});
