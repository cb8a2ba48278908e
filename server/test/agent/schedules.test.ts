import { describe, expect, it } from 'vitest';

import { isSupportedRepeatRule } from '../../../src/domain/recurrence/repeatRule';
import { sendMessages } from './conversation.js';

function requestReminder(schedule, context = {}) {
  return sendMessages(`remind me to feed the starter ${schedule}`, context);
}

describe('schedules', () => {
  it.each([
    ['at 6 tomorrow', '2027-03-11T18:00'],
    ['tomorrow morning at 6', '2027-03-11T06:00'],
    ['tomorow at five pm', '2027-03-11T17:00'],
    ['at 9', '2027-03-10T21:00'],
    ['at 9am', '2027-03-11T09:00'],
    ['tonight', '2027-03-10T20:00'],
    ['in an hour and a half', '2027-03-10T11:30'],
    ['on the 1st at noon', '2027-04-01T12:00'],
    ['sat 11am', '2027-03-13T11:00'],
    ['next friday at quarter to 4', '2027-03-19T15:45'],
    ['on 4/5 at 7.30', '2027-05-04T07:30'],
    ['on 2027-12-24 at 18:45', '2027-12-24T18:45'],
    ['on january twenty first at 8', '2028-01-21T08:00'],
  ])('reads "%s" as %s', (schedule, fireAt) => {
    expect(requestReminder(schedule).proposal.fields).toEqual({
      title: 'Feed the starter',
      fireAt,
      repeatRule: null,
    });
  });

  it('reads a numeric date month first in a US locale', () => {
    expect(requestReminder('on 4/5 at 8', { locale: 'en-US' }).proposal.fields.fireAt).toBe(
      '2027-04-05T08:00',
    );
  });

  it.each([
    ['daily', '03-11', 'FREQ=DAILY'],
    ['every 3 days, 5 times', '03-11', 'FREQ=DAILY;INTERVAL=3;COUNT=5'],
    ['every day for 10 days', '03-11', 'FREQ=DAILY;UNTIL=20270320T235959Z'],
    ['every day until april 30', '03-11', 'FREQ=DAILY;UNTIL=20270430T235959Z'],
    ['every day except weekends', '03-11', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
    ['every mon-wed', '03-15', 'FREQ=WEEKLY;BYDAY=MO,TU,WE'],
    ['every other friday', '03-12', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=FR;WKST=MO'],
    ['monthly on the 30th', '03-30', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1'],
    ['on the last day of each month', '03-31', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
    ['on the first monday of every month', '04-05', 'FREQ=MONTHLY;BYDAY=1MO'],
    ['every year on 14 june', '06-14', 'FREQ=YEARLY;BYMONTH=6;BYMONTHDAY=14'],
  ])('reads "%s" as a rule that the app supports', (schedule, startDate, repeatRule) => {
    const { fields } = requestReminder(`at 8am ${schedule}`).proposal;
    expect(fields).toEqual({
      title: 'Feed the starter',
      fireAt: `2027-${startDate}T08:00`,
      repeatRule,
    });
    expect(isSupportedRepeatRule(fields.repeatRule)).toBe(true);
  });

  it.each([
    ['', 'When should I'],
    ['tomorrow', 'At what time'],
    ['today at 8am', 'has passed'],
    ['at 25:00', '“at 25:00”'],
    ['at 9 every full moon', '“every full moon”'],
    ['at 9 every 0 days', '“every 0 days”'],
    ['daily at 8am and 8pm', '“8pm”'],
    ['at 9 on the 1st and 15th of every month', '“and 15th”'],
    ['daily at 9 except holidays', '“except holidays”'],
    ['tomorrow after work', '“after work”'],
  ])('asks about "%s"', (schedule, reply) => {
    expect(requestReminder(schedule).reply).toContain(reply);
  });

  it.each(['Buy sun cream', 'Buy 1/2 kg flour', 'Call May', 'Check in', 'Read the 3rd chapter'])(
    'finds no date in "%s"',
    (title) => {
      expect(sendMessages(`task: ${title}`).proposal.fields).toMatchObject({ title, dueAt: null });
    },
  );
});
