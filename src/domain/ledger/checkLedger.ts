import { findCurrency } from '../money/currencies';
import { creditMovesFlaw, referencesFlaw } from './checkReferences';
import { flaw, shapeFlaw, type Flaw } from './flaw';
import { isRecord, LIST_NAMES, recordShapes, SETTINGS_SHAPE, type Shape } from './shapes';
import { totalsAreExact } from './totals';
import type { Ledger, Settings } from './types';

export type CheckedLedger = { ok: true; ledger: Ledger } | { ok: false; flaw: string };

/** Checks a ledger that comes from storage or a file: every field, id, reference and total. */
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
  const projects = bundles.map((bundle) => bundle.project);
  let found = listFlaw(projects, shapes.project, new Set());

  for (const name of LIST_NAMES) {
    const ids = new Set<string>();
    const shape = shapes.lists[name];
    for (const bundle of bundles) {
      const list = bundle[name];
      if (!Array.isArray(list)) return `A project has no list of ${name}.`;
      // A credit move between two projects stands in both.
      if (list.length > 0) found ??= listFlaw(list, shape, name === 'creditMoves' ? new Set() : ids);
    }
  }
  return found;
}

function listFlaw(records: readonly unknown[], shape: Shape, ids: Set<string>): Flaw {
  for (let at = 0; at < records.length; at += 1) {
    const found = shapeFlaw(records[at], shape);
    if (found) return found;
    const record = records[at] as { id: string };
    const known = ids.size;
    if (ids.add(record.id).size === known)
      return flaw(shape.noun, record, `has an id that is used twice: ${record.id}`);
  }
  return undefined;
}
