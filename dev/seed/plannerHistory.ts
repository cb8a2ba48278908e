import { listRecords } from '@/database/readRecords';
import type { WriteTransaction } from '@/database/types';
import { importRecords } from '@/database/write/storeRecords';
import { buildRecord, updateRecord } from '@/database/write/writeRecords';
import { listIndexes } from '@/domain/collections';
import { getDiaryEntryId, MOODS } from '@/domain/planner/diaryEntry';
import {
  addMinutes,
  combineDateTime,
  fromMinuteOfDay,
  getWeekday,
  toInstant,
  type LocalDate,
} from '@/domain/time/localTime';

import { insertInBulk, type HistoryOptions } from './history';

export const TASK_TITLES = [
  'Answer emails',
  'Order supplies',
  'Review budget',
  'Client call',
  'Tidy the desk',
  'Update the portfolio',
  'Pick up parcel',
  'Prepare slides',
  'Book a haircut',
  'Proofread chapter',
];

const SENTENCES = [
  'A slow morning, then a good stretch of work.',
  'Met friends at the café by the station.',
  'Rain all day, so I finally sorted the cupboard.',
  'Tried a new recipe and it almost worked.',
  'Walked home the long way round.',
];

async function seedHabitHistory(tx: WriteTransaction, { dates, random }: HistoryOptions) {
  for (const habit of await listRecords(tx.db, 'habit')) {
    const checks = dates
      .filter((date) => date < habit.startDate && habit.weekdays.includes(getWeekday(date)))
      .filter(() => random.getFraction() < 0.85)
      .flatMap((date) => listIndexes(habit.targetPerDay).map(() => ({ habitId: habit.id, date })));
    await insertInBulk(tx, 'habit_check', checks);
    await updateRecord(tx, 'habit', habit.id, { startDate: dates[0] });
  }
}

export async function seedPlannerHistory(
  tx: WriteTransaction,
  options: HistoryOptions,
): Promise<void> {
  const { dates, random } = options;
  const pickTime = (date: LocalDate) =>
    combineDateTime(date, fromMinuteOfDay(random.getInteger(32, 76) * 15));
  const pickDates = (probability: number) => dates.filter(() => random.getFraction() < probability);
  const writeText = () =>
    listIndexes(3)
      .map(() => random.pickItem(SENTENCES))
      .join(' ');
  const projectIds = (await listRecords(tx.db, 'project')).map(({ id }) => id);

  const tasks = dates
    .flatMap((date) => listIndexes(random.getInteger(2, 6)).map(() => pickTime(date)))
    .map((dueAt) => ({
      title: random.pickItem(TASK_TITLES),
      dueAt,
      status: 'done' as const,
      completedAt: toInstant(dueAt),
      projectId: random.getFraction() < 0.3 ? random.pickItem(projectIds) : null,
    }));
  const reminders = pickDates(0.3)
    .map(pickTime)
    .map((fireAt) => ({ title: random.pickItem(TASK_TITLES), fireAt, completedThrough: fireAt }));
  const timeLogs = pickDates(0.6)
    .map(pickTime)
    .map((startAt) => ({
      mode: 'stopwatch' as const,
      startedAt: toInstant(startAt),
      endedAt: toInstant(addMinutes(startAt, random.getInteger(15, 90))),
    }));
  const notes = pickDates(0.25).map((date) => ({
    ...buildRecord(tx, 'note', { title: random.pickItem(TASK_TITLES), body: writeText() }),
    createdAt: toInstant(date),
    updatedAt: toInstant(date),
  }));
  const diaryEntries = pickDates(0.7).map((date) => {
    const input = { date, text: writeText(), mood: random.pickItem(MOODS) };
    return buildRecord(tx, 'diary_entry', input, getDiaryEntryId(date));
  });

  await insertInBulk(tx, 'task', tasks);
  await insertInBulk(tx, 'reminder', reminders);
  await insertInBulk(tx, 'timer_session', timeLogs);
  await importRecords(tx, 'note', notes);
  await importRecords(tx, 'diary_entry', diaryEntries);
  await seedHabitHistory(tx, options);
}
