import fc from 'fast-check';

import { addDays, combineDateTime, fromMinuteOfDay, getDatePart } from '@/domain/time/localTime';
import { createFiniteSeriesArbitrary } from '@dev/testing/seriesArbitraries';
import { createSeriesContext } from '@dev/testing/seriesContext';

const seriesArbitrary = createFiniteSeriesArbitrary({ from: '2027-03-01', to: '2028-03-01' });
const editsArbitrary = fc.array(
  fc.record({
    indexSeed: fc.nat(12),
    dayOffset: fc.integer({ min: -9, max: 9 }),
    scope: fc.constantFrom('this', 'following', 'all'),
    isDeletion: fc.constantFrom(false, false, false, true),
  }),
  { minLength: 3, maxLength: 8 },
);

/** Calls `checkEdit` for each step of random edit sequences. It must apply the edit. */
function checkEditSequences(type, checkEdit) {
  const property = fc.asyncProperty(seriesArbitrary, editsArbitrary, async (series, edits) => {
    const context = await createSeriesContext(type, series);
    for (const [stepIndex, { indexSeed, dayOffset, scope, isDeletion }] of edits.entries()) {
      const startTimes = await context.listStartTimes();
      if (startTimes.length === 0) return;
      const index = indexSeed % startTimes.length;
      const targetDate = addDays(getDatePart(startTimes[index]), dayOffset);
      // A distinct time per step keeps the order of the occurrences independent of their ids.
      const targetAt = combineDateTime(targetDate, fromMinuteOfDay(600 + stepIndex));
      await checkEdit(context, { startTimes, index, targetAt, scope, isDeletion });
    }
  });
  return fc.assert(property, { seed: 1, numRuns: 30 });
}

describe.each(['task', 'reminder'])('any sequence of scoped edits of a %s', (type) => {
  it('changes the occurrence count only by a deletion', () =>
    checkEditSequences(
      type,
      async (context, { startTimes, index, targetAt, scope, isDeletion }) => {
        if (isDeletion) {
          await context.deleteAtIndex(index, 'this');
          expect(await context.listStartTimes()).toEqual(startTimes.toSpliced(index, 1));
          return;
        }
        await context.moveAtIndex(index, targetAt, scope);
        const movedTimes = await context.listStartTimes();
        expect(movedTimes).toHaveLength(startTimes.length);
        expect(movedTimes).toContain(targetAt);
      },
    ));

  it('restores the previous occurrences on undo', () =>
    checkEditSequences(
      type,
      async (context, { startTimes, index, targetAt, scope, isDeletion }) => {
        const applyEdit = () =>
          isDeletion
            ? context.deleteAtIndex(index, scope)
            : context.moveAtIndex(index, targetAt, scope);

        await (await applyEdit()).undo();

        expect(await context.listStartTimes()).toEqual(startTimes);
        await applyEdit();
      },
    ));
});
