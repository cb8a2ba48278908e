function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares two JSON values, ignoring the order of object keys. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  if (!isObject(first) || !isObject(second)) return first === second;
  return Object.keys({ ...first, ...second }).every((key) => isJsonEqual(first[key], second[key]));
}
