import { memoiseOn } from '../memoise';
import type { Bundle, Ledger } from './types';

/** A run of projects that stays the same object until one of them changes. */
export type Block = readonly Bundle[];

const BLOCK_SIZE = 48;
const blockStartingAt = new WeakMap<Bundle, Block>();

/**
 * Figures that every save needs are remembered per block and then added up,
 * so a save looks at a few dozen projects again, however many the ledger has.
 */
export const blocksOf = memoiseOn(({ bundles }: Ledger): Block[] => {
  const blocks: Block[] = [];
  for (let start = 0; start < bundles.length; start += BLOCK_SIZE) {
    const fresh = bundles.slice(start, start + BLOCK_SIZE);
    const first = fresh[0] as Bundle;
    const known = blockStartingAt.get(first);
    const block =
      known?.length === fresh.length && known.every((bundle, at) => bundle === fresh[at]) ? known : fresh;
    blockStartingAt.set(first, block);
    blocks.push(block);
  }
  return blocks;
});
