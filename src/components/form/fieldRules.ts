import { string, type StringSchema } from 'yup';
import type { Day } from '@/domain/days/day';
import { dayHasCome, lineFits, notesFit, REFUSALS, type Verdict } from '@/domain/ledger/refusals';
import type { Minor } from '@/domain/money/amount';
import type { MoneyFormat } from '@/domain/money/moneyFormat';
import { describeAmountProblem } from '@/domain/money/parseAmount';
import { parsePercent } from '@/domain/money/percent';

export type TextRule = StringSchema<string>;

/** A field that is wrong whenever `messageFor` has something to say. */
export function textRule(messageFor: (text: string) => string | undefined): TextRule {
  return string()
    .defined()
    .test((text, context) => {
      const message = messageFor(text);
      return message === undefined || context.createError({ message: () => message });
    });
}

/** A field under one of the domain's own rules, so that the form and the command cannot disagree. */
export function ruledBy(rule: (text: string) => Verdict): TextRule {
  return textRule((text) => {
    const broken = rule(text);
    return broken && REFUSALS[broken];
  });
}

export const lineRule = ruledBy(lineFits);
export const notesRule = ruledBy(notesFit);

export function pastDayRule(today: Day): TextRule {
  return ruledBy((day) => dayHasCome(day, today));
}

export function percentRule({ isOptional = false } = {}): TextRule {
  return textRule((text) =>
    (isOptional && text.trim() === '') || parsePercent(text)
      ? undefined
      : 'Enter a percentage above 0, up to 100',
  );
}

export function amountRule(
  money: MoneyFormat,
  { isOptional = false, mayBeZero = false, most = Infinity } = {},
): TextRule {
  return textRule((text) => {
    const parsed = money.parse(text);
    if (parsed.ok) return parsed.amount > most ? `Can’t be more than ${money.format(most)}` : undefined;
    return (isOptional && parsed.problem === 'empty') || (mayBeZero && parsed.problem === 'zero')
      ? undefined
      : describeAmountProblem(parsed.problem, money);
  });
}

/** The amount in a field, or 0 while it is empty or wrong. */
export function amountIn(text: string, money: MoneyFormat): Minor {
  const parsed = money.parse(text);
  return parsed.ok ? parsed.amount : 0;
}

/** The text of an amount field, which is empty for no amount. */
export function amountText(amount: Minor | undefined, money: MoneyFormat): string {
  return amount && amount > 0 ? money.format(amount) : '';
}

/** For a value that a chip or a picker sets, which counts as the owner's edit. */
export const AS_EDIT = { shouldDirty: true, shouldValidate: true };
