import { sumOf, WHOLE, type BasisPoints, type Minor } from './amount';

// The product can pass 2^53.
function partOf(amount: Minor, part: number, whole: number): Minor {
  return Number((BigInt(amount) * BigInt(part)) / BigInt(whole));
}

export function percentOf(amount: Minor, percent: BasisPoints): Minor {
  return partOf(amount, percent, WHOLE);
}

/** Shares in proportion to the weights, rounded down. The last takes the remainder. */
export function splitByWeight(amount: Minor, weights: readonly number[]): Minor[] {
  const whole = sumOf(weights, (weight) => weight);
  const leading = weights.slice(0, -1).map((weight) => partOf(amount, weight, whole));
  return [...leading, amount - sumOf(leading, (share) => share)];
}

/** Fills each room in turn until the amount runs out. */
export function fillInOrder(amount: Minor, rooms: readonly Minor[]): { shares: Minor[]; left: Minor } {
  let left = amount;
  const shares = rooms.map((room) => {
    const share = Math.min(room, left);
    left -= share;
    return share;
  });
  return { shares, left };
}
