import { describeRepeatRule } from './describeRecurrence';
import { createRecurrence } from './recurrence';
import { formatRepeatRule, isSupportedRepeatRule } from './repeatRule';

describe('formatRepeatRule', () => {
  it.each([
    ['monthly', '2027-01-15', 'FREQ=MONTHLY;BYMONTHDAY=15'],
    ['monthly', '2027-01-30', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1'],
    ['monthly', '2027-01-31', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
    ['yearly', '2028-02-29', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1'],
  ])('formats a %s rule from %s as %s', (frequency, startDate, expectedRule) => {
    expect(formatRepeatRule(createRecurrence(frequency, startDate))).toBe(expectedRule);
  });
});

describe('isSupportedRepeatRule', () => {
  it.each([
    'FREQ=DAILY;INTERVAL=3;UNTIL=20271231T235959Z',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;WKST=SU',
    'FREQ=MONTHLY;BYDAY=-1FR;COUNT=4',
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1',
  ])('accepts %s', (repeatRule) => {
    expect(isSupportedRepeatRule(repeatRule)).toBe(true);
  });

  it.each([
    '',
    'FREQ=SECONDLY',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=DAILY;INTERVAL=',
    'FREQ=DAILY;BYHOUR=9',
    'FREQ=WEEKLY;BYDAY=XX',
    'FREQ=MONTHLY;BYMONTHDAY=1,15',
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
  ])('rejects %j', (repeatRule) => {
    expect(isSupportedRepeatRule(repeatRule)).toBe(false);
  });
});

describe('describeRepeatRule', () => {
  it.each([
    ['FREQ=WEEKLY', 'Every Wednesday'],
    ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;COUNT=6', 'Every 2 weeks on Mon and Thu, 6 times'],
    ['FREQ=MONTHLY;BYDAY=3WE', 'Every month on the third Wednesday'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', 'Every month on the last day'],
    ['FREQ=YEARLY;UNTIL=20300317T235959Z', 'Every year on 17 March, until 17 Mar 2030'],
  ])('describes %s as "%s"', (repeatRule, expectedText) => {
    expect(describeRepeatRule(repeatRule, '2027-03-17')).toBe(expectedText);
  });
});
