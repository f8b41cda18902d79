import { amountInRange, dayExists, lineFits, notesFit, unless, type Verdict } from '../ledger/refusals';
import type { Ledger, PaymentDue } from '../ledger/types';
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
