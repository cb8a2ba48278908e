import { habitFieldsSchema } from './habit';
import { createHabitDayReader } from './habitSchedule';
import { calculateBestStreak, calculateCompletionRate, calculateStreak } from './streak';
import { listDates } from '../time/localTime';

const TODAY = '2027-03-17';

function buildHabit(overrides = {}) {
  return habitFieldsSchema.parse({ name: 'Read', startDate: '2027-03-08', ...overrides });
}

function buildChecks(...daysOfMarch) {
  return daysOfMarch.map((day) => ({ date: `2027-03-${String(day).padStart(2, '0')}`, count: 1 }));
}

function listMarchDays(checks) {
  return listDates({ from: '2027-03-01', to: '2027-04-01' }).map(
    createHabitDayReader(buildHabit(), checks),
  );
}

describe('calculateStreak', () => {
  it('is not broken by an unfinished today', () => {
    expect(calculateStreak(buildHabit(), buildChecks(14, 15, 16), TODAY)).toBe(3);
  });

  it('includes today once it is done', () => {
    expect(calculateStreak(buildHabit(), buildChecks(14, 15, 16, 17), TODAY)).toBe(4);
  });

  it('stops at a missed day', () => {
    expect(calculateStreak(buildHabit(), buildChecks(13, 14, 16), TODAY)).toBe(1);
  });

  it('skips unscheduled days, checked or not', () => {
    const habit = buildHabit({ weekdays: [1, 3, 5] });

    expect(calculateStreak(habit, buildChecks(10, 12, 13, 15), TODAY)).toBe(3);
  });

  it('needs the sum of a day’s checks to reach the target', () => {
    expect(calculateStreak(buildHabit({ targetPerDay: 2 }), buildChecks(15, 16, 16), TODAY)).toBe(
      1,
    );
  });
});

describe('calculateBestStreak', () => {
  it('returns an earlier, longer run', () => {
    expect(calculateBestStreak(listMarchDays(buildChecks(8, 9, 10, 15, 16)), TODAY)).toBe(3);
  });
});

describe('calculateCompletionRate', () => {
  it('counts only the ended days since the start date', () => {
    expect(calculateCompletionRate(listMarchDays(buildChecks(8, 9, 10)), TODAY)).toBe(3 / 9);
  });
});
