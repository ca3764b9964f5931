import { isPlainObject } from 'es-toolkit';

function getItemKey(item: unknown, index: number): unknown {
  return isPlainObject(item) && 'id' in item ? item.id : index;
}

function shareArray(previous: unknown[], next: unknown[]): unknown[] {
  const previousByKey = new Map(previous.map((item, index) => [getItemKey(item, index), item]));
  const shared = next.map((item, index) =>
    shareStructure(previousByKey.get(getItemKey(item, index)), item),
  );
  const isUnchanged =
    shared.length === previous.length && shared.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : shared;
}

function shareObject(previous: Record<string, unknown>, next: Record<string, unknown>): object {
  const entries = Object.entries(next).map(
    ([key, value]) => [key, shareStructure(previous[key], value)] as const,
  );
  const isUnchanged =
    entries.length === Object.keys(previous).length &&
    entries.every(([key, value]) => key in previous && value === previous[key]);
  return isUnchanged ? previous : Object.fromEntries(entries);
}

/**
 * Returns `next` with each unchanged part replaced by its object in `previous`, so that memoized
 * rows skip rendering. Items are matched by `id`; RTK Query's own version matches by index, so
 * removing one row would renew every row below it.
 */
export function shareStructure<Value>(previous: unknown, next: Value): Value {
  if (Array.isArray(previous) && Array.isArray(next)) return shareArray(previous, next) as Value;
  if (isPlainObject(previous) && isPlainObject(next)) return shareObject(previous, next) as Value;
  return next;
}
