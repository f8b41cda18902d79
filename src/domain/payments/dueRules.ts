import { amountInRange, dayExists, lineFits, notesFit, unless, type Verdict } from '../ledger/refusals';
import type { Bundle, Ledger, PaymentDue } from '../ledger/types';
import { tidy } from '../text/searchText';

export type DueTerms = Pick<PaymentDue, 'label' | 'amount' | 'dueDate' | 'notes'>;

export function labelIsValid(label: string): Verdict {
  return unless(tidy(label) !== '', 'labelMissing') ?? lineFits(tidy(label));
}

export function termsAreValid(terms: DueTerms, ledger: Ledger): Verdict {
  return (
    labelIsValid(terms.label) ??
    amountInRange(terms.amount, ledger) ??
    dayExists(terms.dueDate) ??
    notesFit(terms.notes)
  );
}

/** A label that will do for a project's next due. */
export function nextLabel(bundle: Bundle | undefined): string {
  return bundle?.dues.length ? `Payment ${bundle.dues.length + 1}` : 'Payment';
}
