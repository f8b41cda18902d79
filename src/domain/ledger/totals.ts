import { memoiseOn } from '../memoise';
import { sumOf } from '../money/amount';
import { accountsOf } from '../payments/account';
import { blocksOf, type Block } from './blocks';
import type { Ledger } from './types';

const sumsOf = memoiseOn((block: Block) => ({
  billed: sumOf(block, (bundle) => accountsOf(bundle).billed),
  received: sumOf(block, (bundle) => accountsOf(bundle).received),
  contracts: sumOf(block, ({ project }) => project.contractValue ?? 0),
}));

/** Every figure is at most one of these three sums, so all are exact if these are. */
export function totalsAreExact(ledger: Ledger): boolean {
  const parts = blocksOf(ledger).map((block) => sumsOf(block));
  return (['billed', 'received', 'contracts'] as const).every(
    (name) => sumOf(parts, (sums) => sums[name]) <= Number.MAX_SAFE_INTEGER,
  );
}
