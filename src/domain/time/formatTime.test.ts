import { formatDuration, formatRelativeDate, formatTime } from './formatTime';

describe('formatRelativeDate', () => {
  it.each([
    ['2027-03-16', 'Yesterday'],
    ['2027-03-18', 'Tomorrow'],
    ['2027-03-15', 'Mon 15 Mar'],
    ['2026-12-31', 'Thu 31 Dec 2026'],
  ])('formats %s as "%s" on 2027-03-17', (date, expectedText) => {
    expect(formatRelativeDate(date, '2027-03-17')).toBe(expectedText);
  });
});

describe('formatTime', () => {
  it.each([
    ['00:05', '12:05\u00a0AM'],
    ['12:00', '12:00\u00a0PM'],
    ['21:30', '9:30\u00a0PM'],
  ])('formats %s as "%s" on a 12-hour clock', (time, expectedText) => {
    expect(formatTime(time, false)).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it.each([
    [45, '45 min'],
    [120, '2 h'],
    [90, '1 h 30 min'],
  ])('formats %i minutes as "%s"', (durationMin, expectedText) => {
    expect(formatDuration(durationMin)).toBe(expectedText);
  });
});
