import type { LocalDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { defineStore } from '@/stores/defineStore';

type CalendarState = {
  /** Null follows today, so the calendar rolls over at midnight. */
  selectedDate: LocalDate | null;
  setSelectedDate(date: LocalDate | null): void;
};

const useCalendarStore = defineStore<CalendarState>((set) => ({
  selectedDate: null,
  setSelectedDate: (selectedDate) => set({ selectedDate }),
}));

export function useSelectedDate() {
  const today = useToday();
  const { selectedDate, setSelectedDate } = useCalendarStore((state) => state);
  const selectDate = (date: LocalDate) => setSelectedDate(date === today ? null : date);
  return [selectedDate ?? today, selectDate] as const;
}
