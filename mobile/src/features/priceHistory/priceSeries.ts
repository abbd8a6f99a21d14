import {PRICE_HISTORY_DAY_COUNT} from '@voltagora/domain';
import dayjs from 'dayjs';

/** A price and the time from which it applied. A tuple, because thousands are stored. */
export type PriceSample = [atMs: number, priceCents: number];

export interface PriceSeries {
  /** The vertices of a step line, oldest first: two for each price. */
  vertices: {atMs: number; priceCents: number}[];
  startMs: number;
  /** False when the first known price is more recent than the start of the history period. */
  isFullPeriod: boolean;
  lowestCents: number;
  highestCents: number;
}

/**
 * Returns the history period that ends at `nowMs` with `currentCents`. `samples` is oldest first,
 * and can be outdated, or ahead of a wrong device clock.
 */
export function buildPriceSeries(
  samples: readonly PriceSample[],
  currentCents: number,
  nowMs: number,
): PriceSeries {
  const endMs = Math.max(nowMs, (samples.at(-1)?.[0] ?? 0) + 1);
  const periodStartMs = dayjs(endMs)
    .subtract(PRICE_HISTORY_DAY_COUNT, 'day')
    .valueOf();
  const steps: PriceSample[] = [...samples, [endMs, currentCents]];
  const vertices = steps.flatMap(([atMs, priceCents], index) => {
    const untilMs = steps[index + 1]?.[0] ?? endMs;
    return untilMs > periodStartMs
      ? [
          {atMs: Math.max(atMs, periodStartMs), priceCents},
          {atMs: untilMs, priceCents},
        ]
      : [];
  });
  const prices = vertices.map(vertex => vertex.priceCents);
  const startMs = vertices[0]?.atMs ?? endMs;
  return {
    vertices,
    startMs,
    // Whole days, because the server clips the period by its own clock.
    isFullPeriod: dayjs(startMs).diff(periodStartMs, 'day') === 0,
    lowestCents: Math.min(...prices),
    highestCents: Math.max(...prices),
  };
}
