import type { Day, Instant } from '../days/day';
import type { Consent, Question } from './questions';
import type { Refusal } from './refusals';
import { totalsAreExact } from './totals';
import type { Ledger } from './types';

/** All that a command may know beyond the ledger and its own input. */
export interface Context {
  now: Instant;
  today: Day;
  pro: boolean;
  consent: Consent;
  newId(): string;
}

export type Accepted = { kind: 'accepted'; ledger: Ledger };
export type Refused = { kind: 'refused'; refusal: Refusal };
export type Asked = { kind: 'asked'; question: Question };
export type Outcome = Accepted | Refused | Asked;

export type Command = (ledger: Ledger, context: Context) => Outcome;

export function accept(ledger: Ledger): Outcome {
  return totalsAreExact(ledger) ? { kind: 'accepted', ledger } : refuse('totalTooLarge');
}

export function refuse(refusal: Refusal): Refused {
  return { kind: 'refused', refusal };
}

export function ask(question: Question): Asked {
  return { kind: 'asked', question };
}
