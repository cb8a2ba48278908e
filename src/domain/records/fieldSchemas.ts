import { z } from 'zod';

import { isCurrencyCode } from '../money/currencies';
import { PALETTE_NAMES } from '../palette';
import type { Instant } from '../time/localTime';

export const MAX_TITLE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 50_000;

/** The fields that every synced record has. */
export type RecordMetadata = {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
  deletedAt: Instant | null;
  userId: string | null;
  /** Fields from a newer app version, kept so that sync and export return them. */
  unknownFields: Record<string, unknown> | null;
};

/**
 * The schema of an object inside a record. It keeps the keys that a newer app version adds, but its
 * type names only those of `shape`, so that the compiler still rejects a misspelled key.
 */
export function createNestedSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.looseObject(shape) as unknown as z.ZodObject<Shape>;
}

export const optionalTitleSchema = z
  .string()
  .trim()
  .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer`);
export const titleSchema = optionalTitleSchema.min(1, 'Enter a title');
export const nameSchema = optionalTitleSchema.min(1, 'Enter a name');
export const longTextSchema = z.string().max(MAX_TEXT_LENGTH, 'Use 50,000 characters or fewer');

export const localDateSchema = z.iso.date('Choose a date');
export const localTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time' });
export const localDateTimeSchema = z.iso
  .datetime({ local: true, precision: -1, error: 'Choose a date and time' })
  .length('YYYY-MM-DDTHH:mm'.length, 'Choose a date and time');
/** Instants are compared as text, so each is normalized to UTC with milliseconds. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => new Date(instant).toISOString());

export const referenceSchema = z.string().min(1).nullable().default(null);
export const colorSchema = z.enum(PALETTE_NAMES);
export const weekdaysSchema = z.array(z.int().min(0).max(6));
export const currencySchema = z.string().refine(isCurrencyCode, 'Choose a currency');
export const positiveAmountSchema = z.int('Enter an amount').positive('Enter an amount above zero');

/** Returns the default of every field that has one. The caller must supply the required fields. */
export function getSchemaDefaults<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> {
  const entries = Object.entries(schema.shape).map(([key, fieldSchema]) => [
    key,
    z.safeParse(fieldSchema, undefined).data,
  ]);
  return Object.fromEntries(entries);
}
