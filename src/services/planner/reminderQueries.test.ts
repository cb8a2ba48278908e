import { createTestContext } from '@dev/testing/testContext';

import { listReminderItems } from './reminderQueries';

const DAILY = { fireAt: '2027-03-01T08:00', repeatRule: 'FREQ=DAILY' };

describe('listReminderItems at 2027-03-17T10:20', () => {
  it.each([
    ['a later reminder', { fireAt: '2027-03-17T11:00' }, 'upcoming', '2027-03-17T11:00'],
    ['an earlier reminder of today', { fireAt: '2027-03-17T09:00' }, 'due', '2027-03-17T09:00'],
    ['a reminder of yesterday', { fireAt: '2027-03-16T09:00' }, 'past', '2027-03-16T09:00'],
    [
      'a snoozed reminder',
      { fireAt: '2027-03-16T09:00', snoozedUntil: '2027-03-17T12:00' },
      'upcoming',
      '2027-03-17T12:00',
    ],
    ['a series that has fired today', DAILY, 'due', '2027-03-17T08:00'],
    [
      'a series that is done today',
      { ...DAILY, completedThrough: '2027-03-17T08:00' },
      'upcoming',
      '2027-03-18T08:00',
    ],
    ['an ended series', { ...DAILY, repeatRule: 'FREQ=DAILY;COUNT=3' }, 'past', '2027-03-03T08:00'],
  ])('classifies %s', async (_description, fields, state, alertAt) => {
    const { seedRecord, db } = await createTestContext();
    await seedRecord('reminder', { title: 'Call', ...fields });

    const items = await listReminderItems(db, { now: '2027-03-17T10:20', pastLimit: 10 });

    expect(items).toMatchObject([{ state, alertAt }]);
  });
});
