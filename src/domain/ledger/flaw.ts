import { quote } from '../text/phrases';
import { isRecord } from './fieldRules';
import type { Shape } from './shape';

/** A sentence that names a record and what is wrong with it, or nothing if all is well. */
export type Flaw = string | undefined;

function describe(value: unknown): string {
  if (Array.isArray(value)) return 'this list';
  return isRecord(value) ? 'a group of fields' : quote(String(value));
}

export function flaw(noun: string, record: object, cause: string): string {
  const { name, label, title, id } = record as Record<string, unknown>;
  const known = [name, label, title, id].find((word) => typeof word === 'string' && word !== '');
  return `The ${noun}${known === undefined ? '' : ` ${describe(known)}`} ${cause}.`;
}

export function shapeFlaw(record: unknown, shape: Shape): Flaw {
  if (!isRecord(record)) return `The ${shape.noun} record is missing or is not a group of fields.`;
  const field = shape.faultIn(record);
  if (!field) return undefined;
  const value = record[field.name];
  return flaw(
    shape.noun,
    record,
    value === undefined
      ? `has no ${field.name}`
      : `has a bad ${field.name}: ${describe(value)} is not ${field.expected}`,
  );
}

export function listFlaw(records: readonly unknown[], shape: Shape): Flaw {
  const { faultIn } = shape;
  const at = records.findIndex((record) => !record || faultIn(record as Record<string, unknown>));
  return at < 0 ? undefined : shapeFlaw(records[at], shape);
}
