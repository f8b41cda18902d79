import { isDay } from '../days/day';
import { largestAmount } from '../money/amount';
import { findCurrency } from '../money/currencies';
import { APPEARANCES, SORT_FIELDS } from './document';
import { isRecord, oneOf, optional, rule, text, whole, type Fault, type Rule } from './fieldRules';
import { areOffsets, LIMITS } from './limits';
import { DEDUCTION_KINDS, INTERVALS, METHODS, PROJECT_STATUSES, WIDGET_MODES } from './types';

const INSTANT = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

const REQUIRED = {
  id: text(LIMITS.id),
  name: text(LIMITS.name),
  line: text(LIMITS.line),
  notes: text(LIMITS.notes),
  percent: whole(0, 100),
  digits: whole(0, LIMITS.amountDigits),
  offset: whole(-1, LIMITS.offsetDays),
  flag: oneOf([true, false]),
  status: oneOf(PROJECT_STATUSES),
  method: oneOf(METHODS),
  interval: oneOf(INTERVALS),
  deductionKind: oneOf(DEDUCTION_KINDS),
  widgetMode: oneOf(WIDGET_MODES),
  appearance: oneOf(APPEARANCES),
  sortField: oneOf(SORT_FIELDS),
  day: rule('a real date from 1900 to 2199, written as YYYY-MM-DD', isDay),
  instant: rule(
    'a date and time such as 2027-01-07T09:30:00.000Z',
    (value) => typeof value === 'string' && INSTANT.test(value),
  ),
  offsets: rule(`a list of up to ${LIMITS.offsets} numbers from 0 to ${LIMITS.offsetDays}`, areOffsets),
  currency: rule('an ISO 4217 code', (code) => typeof code === 'string' && findCurrency(code) !== undefined),
  list: rule('a list of records', (value) => Array.isArray(value) && value.every(isRecord)),
};

type Rules = Record<keyof typeof REQUIRED | 'amount', Rule>;
type Check<Of> = (record: Record<keyof Of, unknown>) => Fault | undefined;

export interface Shape {
  noun: string;
  fields: readonly { name: string; isOptional: boolean }[];
  faultIn: Check<Record<string, unknown>>;
}

/** `declare` is the one list of a record's fields. It runs once with rules that only note their names. */
export function shape<Of>(noun: string, declare: (is: Rules, maybe: Rules) => Check<Of>, digits = 0): Shape {
  const rules = { ...REQUIRED, amount: whole(1, largestAmount(digits)) };
  const each = (change: (original: Rule) => Rule): Rules => ({
    ...(Object.fromEntries(
      Object.entries(rules).map(([kind, original]) => [kind, change(original)]),
    ) as Rules),
  });

  const fields: Shape['fields'][number][] = [];
  const noting = (isOptional: boolean): Rules =>
    each(() => (_, name) => void fields.push({ name, isOptional }));
  declare(noting(false), noting(true))({} as Record<keyof Of, unknown>);
  return { noun, fields, faultIn: declare(rules, each(optional)) as Shape['faultIn'] };
}
