const DAY_MS = 86_400_000;

export function subtractDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() - dayCount * DAY_MS);
}
