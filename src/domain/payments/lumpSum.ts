import type { Minor } from '../money/amount';
import { fillInOrder, splitByWeight } from '../money/shares';

export interface Arrival {
  cash: Minor;
  withheld: Minor;
  fee: Minor;
}

/** Like `fillInOrder`, but the last room takes whatever does not fit. */
function fillAll(amount: Minor, rooms: readonly Minor[]): Minor[] {
  return fillInOrder(amount, [...rooms.slice(0, -1), Infinity]).shares;
}

/**
 * The cash that each due gets when a payment settles their balances in order.
 * Tax is borne by each due in proportion, and a fee by the last that can carry it.
 */
export function spreadCash({ cash, withheld, fee }: Arrival, balances: readonly Minor[]): Minor[] {
  if (cash === 0 || balances.length === 0) return balances.map(() => 0);
  const settled = fillAll(cash + withheld + fee, balances);
  while (settled.at(-1) === 0) settled.pop();

  const taxes = splitByWeight(withheld, settled);
  const rooms = settled.map((gross, at) => Math.max(gross - (taxes[at] ?? 0), 0));
  const carrier = rooms.map((room) => room > fee).lastIndexOf(true);
  const shares = fillAll(
    cash,
    rooms.map((room, at) => (at === carrier ? room - fee : room)),
  );
  return balances.map((_, at) => shares[at] ?? 0);
}

/** Puts tax and a fee on what the cash left open of each due, first where that closes the due. */
export function placeDeductions(
  { withheld, fee }: Omit<Arrival, 'cash'>,
  shortfalls: readonly Minor[],
): Omit<Arrival, 'cash'>[] {
  const places = shortfalls.map((room) => ({ room, withheld: 0, fee: 0 }));
  const isClosable = ({ room }: { room: Minor }): number => Number(room <= withheld + fee);
  const order = places.slice().sort((a, b) => isClosable(b) - isClosable(a));

  for (const [kind, amount] of [
    ['withheld', withheld],
    ['fee', fee],
  ] as const) {
    const shares = fillAll(
      amount,
      order.map(({ room }) => Math.max(room, 0)),
    );
    order.forEach((place, at) => {
      place[kind] = shares[at] ?? 0;
      place.room -= place[kind];
    });
  }
  return places;
}
