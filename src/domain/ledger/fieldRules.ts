import { fitsIn } from './limits';

export interface Fault {
  name: string;
  expected: string;
}

/** A plain guard for one field. yup, which checks the forms, is too slow for a whole ledger. */
export type Rule = (value: unknown, name: string) => Fault | undefined;

export const rule =
  (expected: string, holds: (value: unknown) => boolean): Rule =>
  (value, name) =>
    holds(value) ? undefined : { name, expected };

export const optional =
  (required: Rule): Rule =>
  (value, name) =>
    value === undefined ? undefined : required(value, name);

// These three are not built on `rule`, because without a JIT its second call is much of the time to open.

export const text =
  (most: number): Rule =>
  (value, name) =>
    typeof value === 'string' && value !== '' && (value.length <= most || fitsIn(value, most))
      ? undefined
      : { name, expected: `text of 1 to ${most} characters` };

export const whole =
  (least: number, most: number): Rule =>
  (value, name) =>
    typeof value === 'number' && value % 1 === 0 && value >= least && value <= most
      ? undefined
      : { name, expected: `a whole number from ${least} to ${most}` };

export const oneOf =
  (values: readonly unknown[]): Rule =>
  (value, name) =>
    values.includes(value) ? undefined : { name, expected: `one of ${values.join(', ')}` };

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
