import { resolveTaskSchedule } from './resolveTaskSchedule';

const TIMED = { dueAt: '2027-03-18T14:00', isAllDay: false };
const ALL_DAY = { dueAt: '2027-03-18T00:00', isAllDay: true };
const UNDATED = { dueAt: null, isAllDay: false };

describe('resolveTaskSchedule', () => {
  it.each([
    [TIMED, '2027-03-19', null, '2027-03-19T14:00', false],
    [TIMED, null, '09:00', '2027-03-18T09:00', false],
    [ALL_DAY, '2027-03-19', null, '2027-03-19T00:00', true],
    [ALL_DAY, null, '09:00', '2027-03-18T09:00', false],
    [UNDATED, '2027-03-19', null, '2027-03-19T00:00', true],
    [UNDATED, null, '15:00', '2027-03-17T15:00', false],
  ])('moves %j with date %s and time %s to %s', (task, date, time, dueAt, isAllDay) => {
    expect(resolveTaskSchedule(task, { date, time }, '2027-03-17')).toEqual({ dueAt, isAllDay });
  });
});
