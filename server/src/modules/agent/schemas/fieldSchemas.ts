import { z } from 'zod';

export const MAX_MESSAGE_LENGTH = 500;
export const MAX_TITLE_LENGTH = 200;

export const idSchema = z.string().min(1).max(64);
export const titleSchema = z.string().min(1).max(MAX_TITLE_LENGTH);
export const currencySchema = z
  .string()
  .regex(/^[A-Z]{3}$/)
  .describe('An ISO 4217 code.');
export const amountMinorSchema = z
  .int()
  .positive()
  .describe('Minor units, by the ISO 4217 exponent of the currency.');
export const localDateSchema = z.iso.date().describe('YYYY-MM-DD');
export const localTimeSchema = z.iso.time({ precision: -1 }).describe('HH:mm');
export const localDateTimeSchema = z
  .string()
  .length('YYYY-MM-DDTHH:mm'.length)
  .regex(z.regexes.datetime({ local: true, precision: -1 }), 'Expected YYYY-MM-DDTHH:mm')
  .describe('Local wall-clock time, YYYY-MM-DDTHH:mm.');
export const weekdaysSchema = z.array(z.int().min(0).max(6)).min(1).max(7).describe('0 is Sunday.');
export const prioritySchema = z
  .union([z.literal(0), z.literal(1), z.literal(2), z.literal(3)])
  .describe('0 is none and 3 is high.');
export const transactionTypeSchema = z.enum(['expense', 'income', 'transfer']);
export const accountTypeSchema = z.enum(['cash', 'bank', 'card', 'savings', 'investment']);
export const budgetPeriodSchema = z.enum(['weekly', 'monthly', 'yearly']);
