import { useState } from 'react';

import { splitIntoChunks } from '@/domain/collections';
import { formatDate } from '@/domain/time/formatTime';
import {
  addDays,
  addMonths,
  getMonthGridRange,
  getMonthStart,
  getWeekRange,
  listDates,
  type LocalDate,
} from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { useShowSheet } from '@/stores/sheetStore';

import { Sheet } from './Sheet';
import { DayButton } from '../dates/DayButton';
import { MonthPicker } from '../dates/MonthPicker';
import { WeekdayLabels } from '../dates/WeekdayLabels';
import { Chip, ChipRow } from '../ui/Chip';
import { PeriodStepper } from '../ui/PeriodStepper';
import { HStack, VStack } from '../ui/Stack';

// Always six weeks, so that the sheet keeps its height from month to month.
const GRID_DAY_COUNT = 42;

type DatePickerOptions = {
  title: string;
  value: LocalDate | null;
  /** Adds a shortcut with this label, which resolves to null. */
  clearLabel?: string;
};

function DateSheet({
  title,
  value,
  clearLabel,
  onSelect,
}: DatePickerOptions & { onSelect(date: LocalDate | null): void }) {
  const today = useToday();
  const { weekStart } = useSettings();
  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? today));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const { from } = getMonthGridRange(monthStart, weekStart);
  const weeks = splitIntoChunks(listDates({ from, to: addDays(from, GRID_DAY_COUNT) }), 7);

  function selectMonth(date: LocalDate) {
    setMonthStart(date);
    setIsChoosingMonth(false);
  }

  return (
    <Sheet title={title}>
      <ChipRow isFullBleed>
        <Chip label="Today" onPress={() => onSelect(today)} />
        <Chip label="Tomorrow" onPress={() => onSelect(addDays(today, 1))} />
        <Chip label="Next week" onPress={() => onSelect(getWeekRange(today, weekStart).to)} />
        {clearLabel !== undefined && <Chip label={clearLabel} onPress={() => onSelect(null)} />}
      </ChipRow>
      {isChoosingMonth ? (
        <MonthPicker monthStart={monthStart} onSelect={selectMonth} />
      ) : (
        <VStack>
          <PeriodStepper
            title={formatDate(monthStart, 'MMMM YYYY')}
            unitName="month"
            onStep={(direction) => setMonthStart(addMonths(monthStart, direction))}
            onPressTitle={() => setIsChoosingMonth(true)}
          />
          <WeekdayLabels />
          {weeks.map((dates) => (
            <HStack key={dates[0]}>
              {dates.map((date) => (
                <DayButton
                  key={date}
                  date={date}
                  isSelected={date === value}
                  isToday={date === today}
                  isMuted={getMonthStart(date) !== monthStart}
                  onPress={() => onSelect(date)}
                />
              ))}
            </HStack>
          ))}
        </VStack>
      )}
    </Sheet>
  );
}

/** The returned function resolves to a date, to null when cleared, or to undefined. */
export function useDatePicker() {
  const showSheet = useShowSheet();
  return (options: DatePickerOptions) =>
    showSheet<LocalDate | null>((close) => <DateSheet {...options} onSelect={close} />);
}
