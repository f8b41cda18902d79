/** Remembers the latest result for each immutable object, for as long as that object lives. */
export function memoiseOn<Subject extends object, Result, Variant = void>(
  compute: (subject: Subject, variant: Variant) => Result,
): (subject: Subject, variant: Variant) => Result {
  const results = new WeakMap<Subject, { variant: Variant; result: Result }>();
  return (subject, variant) => {
    const known = results.get(subject);
    if (known !== undefined && known.variant === variant) return known.result;
    const result = compute(subject, variant);
    results.set(subject, { variant, result });
    return result;
  };
}

/** Remembers every result. For functions that see only a few different arguments. */
export function memoiseByKey<Key extends (string | number)[], Result>(
  compute: (...key: Key) => Result,
): (...key: Key) => Result {
  const results = new Map<string, Result>();
  return (...key) => {
    const name = key.join('|');
    const result = results.get(name) ?? compute(...key);
    results.set(name, result);
    return result;
  };
}
