export function formatOrderNumber(sequenceNumber: number): string {
  return `VG-${sequenceNumber}`;
}

/** Accepts `VG-104382` as people type it: `vg 104382`, `#VG104382` or `104382`. Otherwise null. */
export function parseOrderNumber(text: string): number | null {
  const digits = /^#?\s*(?:VG[\s\p{Pd}]*)?(\d{1,15})$/iu.exec(text)?.[1];
  return digits === undefined ? null : Number(digits);
}
