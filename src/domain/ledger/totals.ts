import { accountsOf } from '../payments/account';
import type { Ledger } from './types';

/** Every figure is at most one of these three sums, so all are exact if these are. */
export function totalsAreExact(ledger: Ledger): boolean {
  let billed = 0;
  let received = 0;
  let contracts = 0;
  for (const bundle of ledger.bundles) {
    const accounts = accountsOf(bundle);
    billed += accounts.billed;
    received += accounts.received;
    contracts += bundle.project.contractValue ?? 0;
  }
  return Math.max(billed, received, contracts) <= Number.MAX_SAFE_INTEGER;
}
