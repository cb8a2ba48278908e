import { getChangedFields } from '@/domain/collections';
import type { RepeatScope } from '@/domain/planner/seriesFields';
import {
  getStartAt,
  projectOccurrence,
  type SeriesFields,
  type SeriesRecord,
  type SeriesType,
} from '@/domain/planner/seriesRecord';
import { quoteTitle } from '@/domain/text';
import type { LocalDate } from '@/domain/time/localTime';
import { useExecuteCommand } from '@/hooks/useCommand';
import { preserveConcurrentEdit } from '@/services/editorChanges';
import { updateOccurrence } from '@/services/series/updateOccurrence';

import { useRepeatScopePicker } from './useRepeatScopePicker';

type OccurrenceEdit = {
  type: SeriesType;
  baseline: SeriesRecord;
  occurrenceDate: LocalDate | undefined;
  fields: SeriesFields;
};

/** Saves an edited task or reminder, asking for the scope first. Resolves to false on Cancel. */
export function useSaveOccurrence() {
  const execute = useExecuteCommand();
  const pickScope = useRepeatScopePicker();

  return async ({ type, baseline, occurrenceDate, fields }: OccurrenceEdit): Promise<boolean> => {
    const occurrence = projectOccurrence(baseline, occurrenceDate);
    const changes = getChangedFields<SeriesFields>(occurrence, fields);
    if (Object.keys(changes).length === 0) return true;

    async function chooseScope(): Promise<RepeatScope | undefined> {
      const title = `Save changes to ${quoteTitle(baseline.title)}?`;
      const question = { title, record: baseline, occurrenceDate };
      if (changes.repeatRule === undefined) return pickScope(question);
      const isFirstOccurrence = getStartAt(occurrence) === getStartAt(baseline);
      if (isFirstOccurrence || changes.repeatRule === null) return 'following';
      return pickScope({ ...question, scopes: ['following', 'all'] });
    }

    const scope = await chooseScope();
    if (scope === undefined) return false;
    await execute(
      async (tx) => {
        await preserveConcurrentEdit(tx, type, baseline, changes);
        await updateOccurrence(tx, type, { id: baseline.id, occurrenceDate }, { changes, scope });
      },
      { undoMessage: `${quoteTitle(fields.title)} saved` },
    );
    return true;
  };
}
