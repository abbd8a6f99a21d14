import {describe, expect, it} from '@jest/globals';
import fc from 'fast-check';
import {createShakeDetector} from './shakeDetector';
import {offerDrawn, shakerSlice} from './shakerSlice';

const PROPERTY_OPTIONS = {seed: 8, numRuns: 200};
const PEAK = {x: 3, y: 0, z: 0};

describe('createShakeDetector', () => {
  it.each([
    [{x: 0, y: 0, z: 1}, false],
    [{x: 0, y: -2.5, z: 0}, false],
    [{x: 0, y: -2.51, z: 0}, true],
    [{x: 1.5, y: 1.5, z: -1.5}, true],
  ])('classifies %j as a shake: %s', (sample, expected) => {
    expect(createShakeDetector()(sample, 0)).toBe(expected);
  });

  it('debounces for 1 s, and keeps working when the clock is set back', () => {
    const detectShake = createShakeDetector();
    expect(
      [60_000, 60_999, 61_000, 0].map(nowMs => detectShake(PEAK, nowMs)),
    ).toEqual([true, false, true, true]);
  });

  it('reports exactly the peaks that follow no shake within 1 s', () => {
    const axis = fc.integer({min: -24, max: 24}).map(value => value / 7);
    const reading = fc.record({
      x: axis,
      y: axis,
      z: axis,
      delayMs: fc.nat(600),
    });
    fc.assert(
      fc.property(fc.array(reading, {minLength: 20}), readings => {
        const detectShake = createShakeDetector();
        const shakeTimes: number[] = [];
        let nowMs = 0;
        for (const {x, y, z, delayMs} of readings) {
          nowMs += delayMs;
          const isShake = detectShake({x, y, z}, nowMs);
          const isDebounced = shakeTimes.some(atMs => atMs > nowMs - 1000);
          expect(isShake).toBe(x * x + y * y + z * z > 6.25 && !isDebounced);
          if (isShake) {
            shakeTimes.push(nowMs);
          }
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('offerDrawn', () => {
  const fraction = fc.double({min: 0, max: 1, maxExcluded: true, noNaN: true});
  const randomFraction = fc.oneof(
    fraction,
    fc.nat(99).map(value => value / 100),
  );
  const poolIds = fc.shuffledSubarray([...'abcdefg'], {minLength: 1});

  function listDrawnIds(draws: {poolIds: string[]; randomFraction: number}[]) {
    let state = shakerSlice.getInitialState();
    return draws.map(draw => {
      state = shakerSlice.reducer(state, offerDrawn(draw));
      return state.currentId!;
    });
  }

  it('uses up the pool before any offer repeats', () => {
    fc.assert(
      fc.property(
        poolIds,
        fc.array(randomFraction, {minLength: 21}),
        (pool, fractions) => {
          const drawnIds = listDrawnIds(
            fractions.map(value => ({poolIds: pool, randomFraction: value})),
          );
          while (drawnIds.length >= pool.length) {
            expect(drawnIds.splice(0, pool.length).sort()).toEqual(
              [...pool].sort(),
            );
          }
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('draws a running offer that differs from the previous one, while the pool changes', () => {
    fc.assert(
      fc.property(
        fc.array(fc.record({poolIds, randomFraction}), {minLength: 20}),
        draws => {
          const drawnIds = listDrawnIds(draws);
          draws.forEach((draw, index) => {
            expect(draw.poolIds).toContain(drawnIds[index]);
            expect(
              draw.poolIds.length === 1 ||
                drawnIds[index] !== drawnIds[index - 1],
            ).toBe(true);
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
