import { listScheduleOccurrences } from './schedule';

const MARCH = { from: '2027-03-01', to: '2027-04-01' };

function buildAutomation(activeFrom, trigger) {
  const defaults = { type: 'schedule', weekdays: [1], dayOfMonth: 1, time: '09:00' };
  return { activeFrom, trigger: { ...defaults, ...trigger } };
}

describe('listScheduleOccurrences', () => {
  it('lists each chosen weekday from activeFrom', () => {
    const automation = buildAutomation('2027-03-20T12:00', { frequency: 'weekly', weekdays: [2] });

    expect(listScheduleOccurrences(automation, MARCH)).toEqual([
      '2027-03-23T09:00',
      '2027-03-30T09:00',
    ]);
  });

  it('omits a time that precedes activeFrom on the same date', () => {
    const automation = buildAutomation('2027-03-30T09:01', { frequency: 'daily' });

    expect(listScheduleOccurrences(automation, MARCH)).toEqual(['2027-03-31T09:00']);
  });

  it.each([
    [29, ['01-29', '02-28', '03-29', '04-29']],
    [30, ['01-30', '02-28', '03-30', '04-30']],
    [31, ['01-31', '02-28', '03-31', '04-30']],
  ])('clamps day %i to the end of a shorter month', (dayOfMonth, expectedDays) => {
    const automation = buildAutomation('2027-01-20T12:00', { frequency: 'monthly', dayOfMonth });

    const occurrences = listScheduleOccurrences(automation, {
      from: '2026-01-01',
      to: '2027-05-01',
    });

    expect(occurrences).toEqual(expectedDays.map((day) => `2027-${day}T09:00`));
  });

  it('omits a completed date', () => {
    const automation = buildAutomation('2027-03-30T08:00', { frequency: 'daily' });

    expect(listScheduleOccurrences(automation, MARCH, ['2027-03-30'])).toEqual([
      '2027-03-31T09:00',
    ]);
  });

  it('omits a month that completed on an earlier day', () => {
    const automation = buildAutomation('2027-03-10T12:00', {
      frequency: 'monthly',
      dayOfMonth: 20,
    });

    expect(listScheduleOccurrences(automation, MARCH, ['2027-03-01'])).toEqual([]);
  });

  it('returns nothing for an event trigger', () => {
    const automation = buildAutomation('2027-03-01T00:00', { type: 'task_completed' });

    expect(listScheduleOccurrences(automation, MARCH)).toEqual([]);
  });
});
