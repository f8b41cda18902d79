import { findCurrency } from '../money/currencies';
import { creditMovesFlaw, referencesFlaw } from './checkReferences';
import { isRecord } from './fieldRules';
import { listFlaw, shapeFlaw, type Flaw } from './flaw';
import { LIST_NAMES, recordShapes, SETTINGS_SHAPE } from './recordShapes';
import { totalsAreExact } from './totals';
import type { Ledger, Settings } from './types';

export type CheckedLedger = { ok: true; ledger: Ledger } | { ok: false; flaw: string };

/** Checks a ledger that comes from storage or a file: every field, reference and total. */
export function checkLedger(settings: unknown, bundles: readonly unknown[]): CheckedLedger {
  const ledger = { settings, bundles } as Ledger;
  const found =
    shapeFlaw(settings, SETTINGS_SHAPE) ??
    digitsFlaw(ledger.settings) ??
    recordsFlaw(bundles, ledger.settings.amountDigits) ??
    referencesFlaw(ledger) ??
    creditMovesFlaw(ledger) ??
    (totalsAreExact(ledger) ? undefined : 'The amounts add up to more than can be kept exact.');
  return found === undefined ? { ok: true, ledger } : { ok: false, flaw: found };
}

function digitsFlaw({ currency, amountDigits }: Settings): Flaw {
  const isTooFew = amountDigits < (findCurrency(currency)?.digits ?? 0);
  return isTooFew
    ? `The setting amountDigits is ${amountDigits}, fewer decimals than ${currency} has.`
    : undefined;
}

function recordsFlaw(bundles: readonly unknown[], digits: number): Flaw {
  if (!bundles.every(isRecord)) return 'A project is not a group of fields.';
  const shapes = recordShapes(digits);
  let found = listFlaw(
    bundles.map((bundle) => bundle.project),
    shapes.project,
  );

  for (const name of LIST_NAMES) {
    const lists = bundles.map((bundle) => bundle[name]);
    found ??= lists.every(Array.isArray)
      ? listFlaw(lists.flat(), shapes.lists[name])
      : `A project has no list of ${name}.`;
  }
  return found;
}
