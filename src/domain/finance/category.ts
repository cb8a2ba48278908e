import { z } from 'zod';

import {
  colorSchema,
  nameSchema,
  referenceSchema,
  type RecordMetadata,
} from '../records/fieldSchemas';

export const categoryFieldsSchema = z.object({
  name: nameSchema,
  kind: z.enum(['expense', 'income']),
  parentId: referenceSchema,
  color: colorSchema.default('indigo'),
  icon: z.string().default('tag'),
  sortOrder: z.number().default(0),
  archived: z.boolean().default(false),
  /** On a tombstone, the category that took over its transactions; null is Uncategorised. */
  replacedById: referenceSchema,
});

export type CategoryInput = z.input<typeof categoryFieldsSchema>;
export type CategoryFields = z.output<typeof categoryFieldsSchema>;
export type Category = RecordMetadata & CategoryFields;
export type CategoryKind = Category['kind'];

export const UNCATEGORIZED_LABEL = 'Uncategorised';

/** Sibling names must differ in this form. */
export function normalizeCategoryName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export const CATEGORY_KIND_OPTIONS = [
  { value: 'expense', label: 'Expense' },
  { value: 'income', label: 'Income' },
] as const;
