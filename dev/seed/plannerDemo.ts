import { listRecords } from '@/database/readRecords';
import type { WriteTransaction } from '@/database/types';
import { insertRecord } from '@/database/write/writeRecords';
import { listIndexes } from '@/domain/collections';
import { getDiaryEntryId, type Mood } from '@/domain/planner/diaryEntry';
import { reminderFieldsSchema } from '@/domain/planner/reminder';
import {
  addDays,
  addMinutes,
  combineDateTime,
  getWeekday,
  toInstant,
} from '@/domain/time/localTime';
import { startSeries } from '@/services/series/startSeries';

import { insertInBulk } from './history';
import { seedTaskDemo } from './taskDemo';

const HABIT_AGE_DAYS = 120;

const HABITS = [
  {
    name: 'Read 20 pages',
    icon: 'book-open',
    reminderTime: '21:00',
    missInterval: 13,
    todayCount: 0,
  },
  { name: 'Drink water', icon: 'droplet', targetPerDay: 6, missInterval: 5, todayCount: 3 },
  {
    name: 'Morning run',
    icon: 'footprints',
    weekdays: [1, 3, 5],
    reminderTime: '08:00',
    missInterval: 21,
    todayCount: 1,
  },
];

const NOTES = [
  { title: 'Gift ideas', body: 'Pottery class' },
  {
    title: 'For the landlord',
    body: 'Ask about the boiler service and the window in the back room.',
  },
  { title: 'Launch ideas', body: 'A short demo video' },
  {
    title: 'Lentil soup',
    body: 'Red lentils, two carrots, cumin and lemon. Simmer for 25 minutes, then blend half.',
  },
  { title: 'Bike lock', body: 'Spare key is in the blue tin on the hall shelf.', pinned: true },
  { title: 'Packing list', body: 'Passport\nChargers\nRain jacket', pinned: true },
];

const DIARY_ENTRIES: [dayOffset: number, mood: Mood, text: string][] = [
  [
    0,
    4,
    'Ran along the canal before work, the first morning that felt like spring.\n\nThe proposal is finally taking shape.',
  ],
  [-1, 3, 'Long meetings. Sent the invoice at last and cooked soup for the week.'],
  [-2, 4, 'Planned the week over coffee. It looks full but possible.'],
  [-3, 5, 'A whole afternoon at the lake with no phone.'],
  [-6, 2, 'Slept badly and it showed. Early night.'],
];

async function seedHabits(tx: WriteTransaction): Promise<void> {
  for (const { missInterval, todayCount, ...input } of HABITS) {
    const startDate = addDays(tx.today, -HABIT_AGE_DAYS);
    const habit = await insertRecord(tx, 'habit', { ...input, startDate });
    const pastChecks = listIndexes(HABIT_AGE_DAYS + 1)
      .filter((daysAgo) => daysAgo % missInterval !== 0)
      .map((daysAgo) => ({ date: addDays(tx.today, -daysAgo), count: habit.targetPerDay }));
    const checks = [...pastChecks, { date: tx.today, count: todayCount }]
      .filter(({ date, count }) => count > 0 && habit.weekdays.includes(getWeekday(date)))
      .map((check) => ({ ...check, habitId: habit.id }));
    await insertInBulk(tx, 'habit_check', checks);
  }
}

export async function seedPlannerDemo(tx: WriteTransaction): Promise<void> {
  const getTime = (dayOffset: number, time: string) =>
    combineDateTime(addDays(tx.today, dayOffset), time);

  await seedTaskDemo(tx);
  await seedHabits(tx);
  await insertInBulk(tx, 'note', NOTES);

  for (const [dayOffset, mood, text] of DIARY_ENTRIES) {
    const date = addDays(tx.today, dayOffset);
    await insertRecord(tx, 'diary_entry', { date, mood, text }, getDiaryEntryId(date));
  }

  const reminders = [
    { title: 'Call the dentist', fireAt: getTime(0, '11:45') },
    { title: 'Water the plants', fireAt: getTime(4, '11:00'), repeatRule: 'FREQ=WEEKLY' },
    { title: 'Cancel the free trial', fireAt: getTime(8, '18:00') },
    { title: 'Call Mum', fireAt: getTime(-7, '18:00'), completedThrough: getTime(-7, '18:00') },
    {
      title: 'Visa statement',
      fireAt: getTime(-12, '09:00'),
      completedThrough: getTime(-12, '09:00'),
    },
  ];
  for (const input of reminders) {
    await insertRecord(tx, 'reminder', startSeries(tx, reminderFieldsSchema.parse(input)));
  }

  const tasks = await listRecords(tx.db, 'task');
  const timeLogs = [
    { title: 'Draft proposal', startAt: getTime(-1, '17:00'), durationMin: 25 },
    { title: 'Send invoice', startAt: getTime(-1, '14:00'), durationMin: 50 },
    { title: null, startAt: getTime(-2, '13:00'), durationMin: 120 },
  ];
  for (const { title, startAt, durationMin } of timeLogs) {
    await insertRecord(tx, 'timer_session', {
      mode: 'stopwatch',
      startedAt: toInstant(startAt),
      endedAt: toInstant(addMinutes(startAt, durationMin)),
      taskId: tasks.find((task) => task.title === title)?.id,
    });
  }
}
