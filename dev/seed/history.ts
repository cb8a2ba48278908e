import type { WriteTransaction } from '@/database/types';
import { importRecords } from '@/database/write/storeRecords';
import { buildRecord } from '@/database/write/writeRecords';
import type { InputOf, RecordType } from '@/domain/records/recordTypes';
import { addDays, addMonths, listDates, type LocalDate } from '@/domain/time/localTime';

import { createRandom, type Random } from './random';

export type HistoryOptions = {
  /** Ascending, and ending a week before today so that the demo data stays readable. */
  dates: LocalDate[];
  random: Random;
};

export function createHistoryOptions(
  today: LocalDate,
  yearCount: number,
  randomSeed: number,
): HistoryOptions {
  return {
    dates: listDates({ from: addMonths(today, -12 * yearCount), to: addDays(today, -7) }),
    random: createRandom(randomSeed),
  };
}

/** Validates and inserts many records in batches. */
export function insertInBulk<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  inputs: InputOf<Type>[],
): Promise<void> {
  return importRecords(
    tx,
    type,
    inputs.map((input) => buildRecord(tx, type, input)),
  );
}
