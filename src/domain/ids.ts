import { v5 as uuidv5 } from 'uuid';

// Part of the stored format: another namespace would derive other ids for existing records.
const ID_NAMESPACE = '6f0e4c1a-7b52-4d8e-9a36-2c1f5e8b7d40';

/** Returns the same UUIDv5 on every device for the same `parts`. */
export function deriveId(...parts: (string | number)[]): string {
  return uuidv5(parts.join('/'), ID_NAMESPACE);
}
