import type { Minor } from '../money/amount';
import { findCurrency } from '../money/currencies';
import { accept, refuse, type Command } from './command';
import { areOffsets } from './limits';
import type { Bundle, Ledger, Settings } from './types';

export function changePreferences(change: Partial<Pick<Settings, 'defaultOffsets' | 'widgetMode'>>): Command {
  return (ledger) => {
    const settings = { ...ledger.settings, ...change };
    return areOffsets(settings.defaultOffsets) ? accept({ ...ledger, settings }) : refuse('badOffsets');
  };
}

/** Relabels every amount. Face values and statuses stay; nothing is converted or rounded. */
export function changeCurrency(code: string): Command {
  return (ledger) => {
    const currency = findCurrency(code);
    if (!currency) return refuse('unknownCurrency');

    const amountDigits = Math.max(currency.digits, decimalsInUse(ledger));
    const shift = amountDigits - ledger.settings.amountDigits;
    const rescale = (amount: Minor): Minor => (shift > 0 ? amount * 10 ** shift : amount / 10 ** -shift);
    return accept({
      settings: { ...ledger.settings, currency: code, amountDigits },
      bundles: shift === 0 ? ledger.bundles : ledger.bundles.map((bundle) => mapAmounts(bundle, rescale)),
    });
  };
}

function decimalsInUse({ settings, bundles }: Ledger): number {
  let spare = settings.amountDigits;
  for (const bundle of bundles) {
    mapAmounts(bundle, (amount) => {
      while (amount % 10 ** spare !== 0) spare -= 1;
      return amount;
    });
    if (spare === 0) break;
  }
  return settings.amountDigits - spare;
}

function mapAmounts(bundle: Bundle, change: (amount: Minor) => Minor): Bundle {
  const { project } = bundle;
  const each = <Item extends { amount: Minor }>(items: readonly Item[]): Item[] =>
    items.map((item) => ({ ...item, amount: change(item.amount) }));
  return {
    ...bundle,
    project: { ...project, contractValue: project.contractValue && change(project.contractValue) },
    dues: each(bundle.dues),
    receipts: each(bundle.receipts),
    deductions: each(bundle.deductions),
    refunds: each(bundle.refunds),
    creditMoves: each(bundle.creditMoves),
  };
}
