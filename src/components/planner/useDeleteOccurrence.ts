import type { SeriesRecord, SeriesType } from '@/domain/planner/seriesRecord';
import { quoteTitle } from '@/domain/text';
import type { LocalDate } from '@/domain/time/localTime';
import { useRunCommand } from '@/hooks/useCommand';
import { deleteOccurrence } from '@/services/series/deleteOccurrence';

import { useRepeatScopePicker } from './useRepeatScopePicker';

/** Deletes a task or reminder, asking for the scope when it repeats. Resolves to true on success. */
export function useDeleteOccurrence(type: SeriesType) {
  const runCommand = useRunCommand();
  const pickScope = useRepeatScopePicker();

  return async (record: SeriesRecord, occurrenceDate?: LocalDate): Promise<boolean> => {
    const title = quoteTitle(record.title);
    const scope = await pickScope({ title: `Delete ${title}?`, record, occurrenceDate });
    if (scope === undefined) return false;
    const ref = { id: record.id, occurrenceDate };
    const outcome = await runCommand((tx) => deleteOccurrence(tx, type, ref, scope), {
      undoMessage: `${title} deleted`,
    });
    return outcome !== undefined;
  };
}
