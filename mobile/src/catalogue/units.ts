/** Lower-case unit symbols, each with its size relative to the other units of its dimension. */
export const UNIT_SCALES: ReadonlyMap<string, number> = new Map(
  [
    {kb: 1, mb: 1e3, gb: 1e6, tb: 1e9},
    {kbps: 1, mbps: 1e3, gbps: 1e6},
    {hz: 1, khz: 1e3, mhz: 1e6, ghz: 1e9},
    {mm: 1, cm: 10, m: 1e3, km: 1e6, inch: 25.4, ft: 304.8},
    {g: 1, kg: 1e3, oz: 28.35, lb: 453.6},
    {ml: 1, l: 1e3},
    {w: 1, kw: 1e3},
    {wh: 1, kwh: 1e3},
    {mah: 1, ah: 1e3},
    {min: 1, h: 60, hour: 60, hours: 60, day: 1440, days: 1440},
    {month: 43_800, months: 43_800, year: 525_600, years: 525_600},
    {v: 1, mp: 1, ms: 1, db: 1, dpi: 1, rpm: 1, btu: 1},
  ].flatMap(scales => Object.entries(scales)),
);
