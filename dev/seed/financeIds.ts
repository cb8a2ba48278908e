import { deriveId } from '@/domain/ids';

export type DemoAccountName = 'Bank' | 'Savings' | 'Visa' | 'Broker' | 'Cash' | 'Dollar account';

export function getDemoAccountId(name: DemoAccountName): string {
  return deriveId('demo_account', name);
}

/** The demo data uses the default categories, whose ids are derived from their names. */
export { getDefaultCategoryId as getDemoCategoryId } from '@/services/finance/defaultCategories';
