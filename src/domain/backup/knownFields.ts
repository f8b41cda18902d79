import { isDay, type Instant } from '../days/day';
import type { Shape } from '../ledger/shape';

const INSTANT_FIELDS = new Set(['at', 'createdAt', 'updatedAt', 'doneAt']);

/** Any ISO 8601 moment, in the one spelling that the ledger compares as text. */
export function readInstant(value: unknown): Instant | undefined {
  if (typeof value !== 'string' || !isDay(value.slice(0, 10)) || Number.isNaN(Date.parse(value)))
    return undefined;
  return value.length === 24 && value[10] === 'T' && value[23] === 'Z'
    ? value
    : new Date(value).toISOString();
}

/** A record with only its shape's fields. An optional field that is null or empty is left out. */
export function knownFields(record: Record<string, unknown>, { fields }: Shape): Record<string, unknown> {
  const known: Record<string, unknown> = {};
  for (const { name, isOptional } of fields) {
    const given = record[name];
    const value = typeof given === 'string' && given.trim() === '' ? '' : given;
    if (value === undefined || value === null || (isOptional && (value === '' || value === 0))) continue;
    // Date.parse takes 30 February, so a bad moment is cut down to what the shape's check will refuse.
    known[name] =
      typeof value === 'string' && INSTANT_FIELDS.has(name)
        ? (readInstant(value) ?? value.slice(0, 19))
        : value;
  }
  return known;
}
