import { buildBalanceTrend, getPointDate } from './balanceTrend';

describe('buildBalanceTrend', () => {
  it('has one point on the first day of a period', () => {
    const trend = buildBalanceTrend(
      { from: '2027-03-01', to: '2027-04-01' },
      [],
      500,
      '2027-03-01',
    );

    expect(trend.balancesMinor).toEqual([500]);
  });

  it('samples ten years to 366 points that end on the last day', () => {
    const changes = [
      { date: '2026-12-30', changeMinor: 100 },
      { date: '2026-12-31', changeMinor: 200 },
    ];
    const trend = buildBalanceTrend(
      { from: '2017-01-01', to: '2027-01-01' },
      changes,
      500,
      '2027-03-17',
    );

    expect(trend.balancesMinor).toEqual([...Array(365).fill(200), 500]);
    expect(getPointDate(trend, 365)).toBe('2026-12-31');
  });
});
