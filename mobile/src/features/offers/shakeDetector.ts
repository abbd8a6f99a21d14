import type {AccelerationSample} from '../../platform';

const SHAKE_THRESHOLD_G = 2.5;
const SHAKE_DEBOUNCE_MS = 1000;

/** Returns a function that takes each sample in turn, and returns whether it starts a new shake. */
export function createShakeDetector(): (
  sample: AccelerationSample,
  nowMs: number,
) => boolean {
  let lastShakeAtMs = -Infinity;
  return ({x, y, z}, nowMs) => {
    // The absolute value covers a device clock that is set back.
    const isShake =
      Math.hypot(x, y, z) > SHAKE_THRESHOLD_G &&
      Math.abs(nowMs - lastShakeAtMs) >= SHAKE_DEBOUNCE_MS;
    if (isShake) {
      lastShakeAtMs = nowMs;
    }
    return isShake;
  };
}
