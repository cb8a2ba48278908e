import { createTestContext } from '@dev/testing/testContext';

import { readAgendaPage } from './readAgendaPage';
import { createTask } from '../planner/tasks';

async function readPageDates(direction, ...inputs) {
  const context = await createTestContext();
  for (const input of inputs) await context.execute(createTask, { title: 'Call', ...input });
  const options = { filters: { task: true }, now: '2027-03-17T10:20' };
  const days = await readAgendaPage(context.db, { date: '2027-03-17', direction }, options);
  return days.map(({ date }) => date);
}

describe('readAgendaPage', () => {
  it.each([
    [1, '2035-06-01'],
    [-1, '2019-06-01'],
  ])('skips years of empty days in direction %i', async (direction, date) => {
    expect(await readPageDates(direction, { dueAt: `${date}T09:00` })).toEqual([date]);
  });

  it('fills one page from days that are years apart', async () => {
    const dates = ['2024-01-05', '2026-11-05', '2027-03-05'];
    const inputs = dates.map((date) => ({ dueAt: `${date}T09:00` }));

    expect(await readPageDates(-1, ...inputs)).toEqual(dates);
  });

  it('excludes the cursor date when reading backwards', async () => {
    expect(await readPageDates(-1, { dueAt: '2027-03-17T09:00' })).toEqual([]);
  });

  it.each([
    [1, '2027-05-01', ['2027-05-01', '2027-05-28']],
    [-1, '2026-12-01', ['2027-01-02', '2027-01-29']],
  ])('keeps the 28 nearest days in direction %i', async (direction, startDate, expectedBounds) => {
    const dates = await readPageDates(direction, {
      dueAt: `${startDate}T09:00`,
      repeatRule: 'FREQ=DAILY;COUNT=60',
    });

    expect([dates[0], dates.at(-1)]).toEqual(expectedBounds);
  });
});
