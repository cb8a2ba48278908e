import { useState } from 'react';

import { listIndexes, splitIntoChunks } from '@/domain/collections';
import { formatDate } from '@/domain/time/formatTime';
import { addMonths, getYear, type LocalDate } from '@/domain/time/localTime';

import { Button } from '../ui/Button';
import { PeriodStepper } from '../ui/PeriodStepper';
import { HStack, VStack } from '../ui/Stack';

type Props = { monthStart: LocalDate; onSelect(monthStart: LocalDate): void };

export function MonthPicker({ monthStart, onSelect }: Props) {
  const [year, setYear] = useState(getYear(monthStart));
  const monthStarts = listIndexes(12).map((index) => addMonths(`${year}-01-01`, index));
  return (
    <VStack gap="sm">
      <PeriodStepper
        title={String(year)}
        unitName="year"
        onStep={(direction) => setYear(year + direction)}
      />
      {splitIntoChunks(monthStarts, 3).map((dates) => (
        <HStack key={dates[0]} gap="sm">
          {dates.map((date) => (
            <Button
              key={date}
              label={formatDate(date, 'MMM')}
              variant={date === monthStart ? 'primary' : 'secondary'}
              isFlexible
              onPress={() => onSelect(date)}
            />
          ))}
        </HStack>
      ))}
    </VStack>
  );
}
