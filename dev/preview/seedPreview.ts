import { getDeviceValue, setDeviceValue } from '@/database/deviceValues';
import { getAppServices } from '@/services/appServices';
import type { AppDependencies } from '@/services/coreServices';
import { executeCommand } from '@/services/executeCommand';
import { completeWelcome } from '@/services/firstLaunch';

import type { PreviewOptions } from './previewOptions';
import { SEEDS } from '../seed/seeds';

const IS_SEEDED = { key: 'previewIsSeeded', defaultValue: false };

/** Runs the named seed, once per database, and skips the welcome. */
export async function seedPreview(
  dependencies: AppDependencies,
  { seed: seedName, randomSeed }: PreviewOptions,
): Promise<void> {
  if (seedName === null) return;
  const seed = SEEDS[seedName];
  if (!seed) {
    throw new Error(`seed must be one of ${Object.keys(SEEDS).join(', ')}, received ${seedName}`);
  }
  await executeCommand(await getAppServices(dependencies), async (tx) => {
    if (await getDeviceValue(tx.db, IS_SEEDED)) return;
    await seed(tx, randomSeed);
    await completeWelcome(tx);
    await setDeviceValue(tx, IS_SEEDED, true);
  });
}
