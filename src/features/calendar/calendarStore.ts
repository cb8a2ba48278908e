import { useCallback } from 'react';

import { addPages, getPageIndex, type CalendarView } from '@/domain/calendar/calendarPages';
import type { LocalDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { defineStore } from '@/stores/defineStore';

type CalendarState = {
  /** Null follows today, so the calendar rolls over at midnight. */
  selectedDate: LocalDate | null;
  /** Counts the uses of Today and "Go to date", after which the agenda starts again. */
  jumpCount: number;
  /** Null follows the default view in Settings. */
  selectedView: CalendarView | null;
  isTrayOpen: boolean;
  setSelectedDate(date: LocalDate | null): void;
  countJump(): void;
  selectView(view: CalendarView | null): void;
  toggleTray(): void;
};

export const useCalendarStore = defineStore<CalendarState>((set) => ({
  selectedDate: null,
  jumpCount: 0,
  selectedView: null,
  isTrayOpen: false,
  setSelectedDate: (selectedDate) => set({ selectedDate }),
  countJump: () => set(({ jumpCount }) => ({ jumpCount: jumpCount + 1 })),
  selectView: (selectedView) => set({ selectedView }),
  toggleTray: () => set(({ isTrayOpen }) => ({ isTrayOpen: !isTrayOpen })),
}));

export function useCalendarView(): CalendarView {
  const defaultView = useSettings().defaultViews.calendar;
  return useCalendarStore((state) => state.selectedView) ?? defaultView;
}

/** The selected date, and its page in `view`. */
export function useDateSelection(view: CalendarView) {
  const today = useToday();
  const { weekStart } = useSettings();
  const selectedDate = useCalendarStore((state) => state.selectedDate) ?? today;
  const setSelectedDate = useCalendarStore((state) => state.setSelectedDate);
  const countJump = useCalendarStore((state) => state.countJump);
  const pageIndex = getPageIndex(view, selectedDate, weekStart);
  const selectDate = useCallback(
    (date: LocalDate) => setSelectedDate(date === today ? null : date),
    [setSelectedDate, today],
  );
  const getPageDate = (index: number) => addPages(view, selectedDate, index - pageIndex);

  return {
    selectedDate,
    pageIndex,
    isTodayOnPage: getPageIndex(view, today, weekStart) === pageIndex,
    getPageDate,
    selectDate,
    selectPage: (index: number) => selectDate(getPageDate(index)),
    stepPage: (direction: number) => selectDate(getPageDate(pageIndex + direction)),
    jumpToDate(date: LocalDate) {
      selectDate(date);
      countJump();
    },
  };
}
