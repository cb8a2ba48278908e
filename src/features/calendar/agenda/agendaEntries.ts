import type { CalendarItem } from '@/domain/calendar/calendarItem';
import type { LocalDate } from '@/domain/time/localTime';
import type { AgendaDay } from '@/services/calendar/readAgendaPage';

export type AgendaEntry = { key: string; date: LocalDate } & (
  | { type: 'header'; diaryItem: CalendarItem | undefined }
  | { type: 'item'; item: CalendarItem; isFirst: boolean; isLast: boolean }
  | { type: 'emptyDay' }
);

/** A diary entry is a badge in the header, unless it is the only item of its day. */
function listDayEntries({ date, items }: AgendaDay): AgendaEntry[] {
  const diaryItem = items.length > 1 ? items.find(({ type }) => type === 'diary') : undefined;
  const header: AgendaEntry = { type: 'header', key: date, date, diaryItem };
  if (items.length === 0) return [header, { type: 'emptyDay', key: `${date}/empty`, date }];
  const rows = items
    .filter((item) => item !== diaryItem)
    .map((item, index, rowItems): AgendaEntry => ({
      type: 'item',
      key: `${date}/${item.key}`,
      date,
      item,
      isFirst: index === 0,
      isLast: index === rowItems.length - 1,
    }));
  return [header, ...rows];
}

/** `anchorDate` is listed even when it is empty, so that the list can open on it. */
export function listAgendaEntries(
  anchorDate: LocalDate,
  earlierPages: AgendaDay[][],
  laterPages: AgendaDay[][],
): AgendaEntry[] {
  const laterDays = laterPages.flat();
  const emptyAnchorDays =
    laterDays[0]?.date === anchorDate ? [] : [{ date: anchorDate, items: [] }];
  const earlierDays = [...earlierPages].reverse().flat();
  return [...earlierDays, ...emptyAnchorDays, ...laterDays].flatMap(listDayEntries);
}
