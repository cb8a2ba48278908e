import type { WriteTransaction } from '@/database/types';

import { seedAutomationDemo } from './automationDemo';
import { seedCrowdedDay } from './crowdedDay';
import { seedFinanceDemo } from './financeDemo';
import { seedFinanceHistory } from './financeHistory';
import { createHistoryOptions } from './history';
import { seedPlannerDemo } from './plannerDemo';
import { seedPlannerHistory } from './plannerHistory';

export async function seedDemo(tx: WriteTransaction): Promise<void> {
  await seedPlannerDemo(tx);
  await seedFinanceDemo(tx);
  await seedAutomationDemo(tx);
}

/** The demo data, preceded by `yearCount` years of generated daily use. */
export async function seedHistory(
  tx: WriteTransaction,
  yearCount: number,
  randomSeed = 1,
): Promise<void> {
  const options = createHistoryOptions(tx.today, yearCount, randomSeed);
  await seedDemo(tx);
  await seedPlannerHistory(tx, options);
  await seedFinanceHistory(tx, options);
}

/** The values of the preview's `?seed=` parameter. */
export const SEEDS: Record<string, (tx: WriteTransaction, randomSeed: number) => Promise<void>> = {
  empty: async () => undefined,
  demo: seedDemo,
  crowded: (tx) => seedDemo(tx).then(() => seedCrowdedDay(tx)),
  year: (tx, randomSeed) => seedHistory(tx, 1, randomSeed),
  large: (tx, randomSeed) => seedHistory(tx, 10, randomSeed),
};
