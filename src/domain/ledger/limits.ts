/** Shared by the forms, the commands and the checks of a stored or imported ledger. */
export const LIMITS = {
  name: 80,
  /** A client, label, reference or milestone title. */
  line: 200,
  notes: 10_000,
  id: 128,
  offsetDays: 30,
  offsets: 3,
  amountDigits: 4,
  duesInPlan: 120,
  freeOpenProjects: 10,
} as const;

/** Counts characters, not UTF-16 units, so that an emoji is one. */
export function fitsIn(text: string | undefined, most: number): boolean {
  if (text === undefined || text.length <= most) return true;
  return text.length <= most * 2 && Array.from(text).length <= most;
}

export function isWholeBetween(value: unknown, least: number, most: number): value is number {
  return Number.isInteger(value) && (value as number) >= least && (value as number) <= most;
}

export function areOffsets(value: unknown): value is number[] {
  return (
    Array.isArray(value) &&
    value.length <= LIMITS.offsets &&
    value.every((days) => isWholeBetween(days, 0, LIMITS.offsetDays))
  );
}
