import { useRepeatScopePicker } from '@/components/planner/useRepeatScopePicker';
import {
  getScheduleChanges,
  type ItemSchedule,
  type MovableItem,
} from '@/domain/calendar/itemSchedule';
import { quoteTitle } from '@/domain/text';
import { formatDate, formatDuration } from '@/domain/time/formatTime';
import { getDatePart, getTimePart } from '@/domain/time/localTime';
import { useRunCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { deleteOccurrence } from '@/services/series/deleteOccurrence';
import { updateOccurrence } from '@/services/series/updateOccurrence';
import { useShowSheet } from '@/stores/sheetStore';

import { MoveSheet } from './MoveSheet';

function getOccurrenceRef({ record, startAt }: MovableItem) {
  return { id: record.id, occurrenceDate: getDatePart(startAt) };
}

/** Each edit asks for the scope when the item repeats, and offers Undo. */
export function useItemEdits() {
  const runCommand = useRunCommand();
  const pickScope = useRepeatScopePicker();
  const showSheet = useShowSheet();
  const { formatTime } = useFormatters();

  function askForScope(verb: string, item: MovableItem) {
    const title = `${verb} ${quoteTitle(item.title)}?`;
    return pickScope({ title, record: item.record, occurrenceDate: getDatePart(item.startAt) });
  }

  function describeMove({ startAt, isAllDay }: ItemSchedule): string {
    const time = isAllDay ? 'all day' : formatTime(getTimePart(startAt));
    return `Moved to ${formatDate(getDatePart(startAt), 'ddd D MMM')}, ${time}`;
  }

  async function rescheduleItem(item: MovableItem, schedule: ItemSchedule): Promise<void> {
    const changes = getScheduleChanges(item, schedule);
    const changedFields = Object.keys(changes);
    if (changedFields.length === 0) return;
    const isResize = changedFields.every((field) => field === 'durationMin');
    const scope = await askForScope(isResize ? 'Change the length of' : 'Move', item);
    if (scope === undefined) return;
    const undoMessage = isResize
      ? `Length changed to ${formatDuration(schedule.durationMin)}`
      : describeMove(schedule);
    await runCommand(
      (tx) => updateOccurrence(tx, item.type, getOccurrenceRef(item), { changes, scope }),
      { undoMessage },
    );
  }

  return {
    rescheduleItem,

    async requestMove(item: MovableItem): Promise<void> {
      const schedule = await showSheet<ItemSchedule>((close) => (
        <MoveSheet item={item} onClose={close} />
      ));
      if (schedule) await rescheduleItem(item, schedule);
    },

    async requestDelete(item: MovableItem): Promise<void> {
      const scope = await askForScope('Delete', item);
      if (scope === undefined) return;
      await runCommand((tx) => deleteOccurrence(tx, item.type, getOccurrenceRef(item), scope), {
        undoMessage: `${quoteTitle(item.title)} deleted`,
      });
    },
  };
}
