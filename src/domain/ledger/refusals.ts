import { isDay, type Day } from '../days/day';
import { largestAmount, type Minor } from '../money/amount';
import { fitsIn, isWholeBetween, LIMITS } from './limits';
import type { Ledger } from './types';

/** Why a command can say no, in the words that the owner reads. */
export const REFUSALS = {
  missing: 'That record no longer exists',
  nameMissing: 'Enter a name',
  nameTooLong: `Use at most ${LIMITS.name} characters`,
  labelMissing: 'Enter a label',
  titleMissing: 'Enter a title',
  lineTooLong: `Use at most ${LIMITS.line} characters`,
  notesTooLong: `Use at most ${LIMITS.notes} characters`,
  badAmount: 'An amount must be more than 0 and less than a billion',
  badDay: 'Choose a date between 1900 and 2199',
  dayInFuture: 'Can’t be in the future',
  deadlineBeforeStart: 'Can’t be before the start',
  badProgress: 'Progress is 0 to 100',
  badOffsets: `Choose up to ${LIMITS.offsets} reminders, 0 to ${LIMITS.offsetDays} days before`,
  outsideNeighbours: 'Must be between the changes before and after it',
  unknownCurrency: 'That is not a current currency',
  totalTooLarge: 'That would make a total too large to keep exact',
  noDue: 'Choose the due that this pays',
  otherClient: 'Money can only be placed on dues of the same client',
  aboveCredit: 'Can’t be more than the credit',
  aboveBalance: 'Can’t be more than the balance',
  refundsAboveReceipts:
    'A due can’t have more refunded than it received. Open the due and remove its refund first.',
  deductionsAboveAmount: 'Tax and fees can’t be more than the amount due',
  emptyShare: 'Too small to split: every share must be more than 0',
  stagesNotWhole: 'The stages must add up to 100%',
  badCount: `Enter a number from 2 to ${LIMITS.duesInPlan}`,
} as const;

export type Refusal = keyof typeof REFUSALS;

/** A rule's verdict. Rules chain with `??`, and the first broken one wins. */
export type Verdict = Refusal | undefined;

export function unless(holds: boolean, refusal: Refusal): Verdict {
  return holds ? undefined : refusal;
}

export function amountInRange(amount: Minor, ledger: Ledger): Verdict {
  return unless(isWholeBetween(amount, 1, largestAmount(ledger.settings.amountDigits)), 'badAmount');
}

export function dayExists(day: Day | undefined): Verdict {
  return unless(day === undefined || isDay(day), 'badDay');
}

export function dayHasCome(day: Day, today: Day): Verdict {
  return dayExists(day) ?? unless(day <= today, 'dayInFuture');
}

export function lineFits(text: string | undefined): Verdict {
  return unless(fitsIn(text, LIMITS.line), 'lineTooLong');
}

export function notesFit(text: string | undefined): Verdict {
  return unless(fitsIn(text, LIMITS.notes), 'notesTooLong');
}
