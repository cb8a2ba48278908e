import type { WriteTransaction } from '@/database/types';
import type { Command } from '@/services/executeCommand';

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
export const SEEDS: Record<string, Command<void>> = {
  empty: async () => undefined,
  demo: seedDemo,
  crowded: (tx) => seedDemo(tx).then(() => seedCrowdedDay(tx)),
  year: (tx) => seedHistory(tx, 1),
  large: (tx) => seedHistory(tx, 10),
};
