import { searchText } from '../text/searchText';

export type PaidMeaning = 'paid' | 'unpaid' | 'partial' | 'writtenOff' | 'waived' | 'leaveOut' | 'nothing';

const WORDS: Partial<Record<PaidMeaning, string>> = {
  paid: 'paid, paid in full, fully paid, paid late, yes, y, true, 1, x, ✓, ✔, ✅, settled, received, cleared, ja, bezahlt, oui, payé, payée, sí, pagado, pagada',
  unpaid:
    'unpaid, not paid, not yet, no, n, false, 0, open, due, overdue, past due, late, outstanding, pending, sent, viewed, invoiced, awaiting payment, owing, nein, offen, non, impayé, pendiente',
  partial: 'partial, partly paid, part paid, partially paid, partial payment',
  writtenOff: 'written off, write off, bad debt',
  waived: 'waived',
  nothing: 'in progress, active, ongoing, on hold, awarded, in pipeline',
};

export function wordKey(cell: string): string {
  return searchText(cell.replace(/[-_.!\ufe0f]/g, ' '));
}

const MEANINGS = new Map(
  Object.entries(WORDS).flatMap(([meaning, words]) =>
    words.split(', ').map((word) => [wordKey(word), meaning as PaidMeaning] as const),
  ),
);

export function knownMeaning(cell: string): PaidMeaning | undefined {
  return MEANINGS.get(wordKey(cell));
}
