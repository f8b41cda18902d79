/** A whole number of the smallest unit that the ledger stores. Never a fraction. */
export type Minor = number;

/** Hundredths of a percent. */
export type BasisPoints = number;

export const WHOLE: BasisPoints = 10_000;

/** 999,999,999.99, or the nearest amount below it that has this many decimals. */
export function largestAmount(digits: number): Minor {
  return 10 ** (9 + digits) - 10 ** Math.max(digits - 2, 0);
}

export function sumOf<T>(items: readonly T[], amountOf: (item: T) => Minor): Minor {
  let sum = 0;
  for (const item of items) sum += amountOf(item);
  return sum;
}

export function totalOf(records: readonly { amount: Minor }[]): Minor {
  return sumOf(records, (record) => record.amount);
}
