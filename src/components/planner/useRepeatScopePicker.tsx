import Calendar1 from 'lucide-react-native/icons/calendar-1';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Repeat from 'lucide-react-native/icons/repeat';

import type { RepeatScope } from '@/domain/planner/seriesFields';
import { getSeries, type SeriesFields } from '@/domain/planner/seriesRecord';
import { describeRepeatRule } from '@/domain/recurrence/describeRecurrence';
import { formatDate } from '@/domain/time/formatTime';
import { getDatePart, type LocalDate } from '@/domain/time/localTime';
import { useShowSheet } from '@/stores/sheetStore';

import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

type ScopeQuestion = {
  title: string;
  record: SeriesFields;
  /** Defaults to the record's own date. */
  occurrenceDate?: LocalDate;
  scopes?: readonly RepeatScope[];
};

function getScopeOptions(date: LocalDate) {
  return {
    this: { title: 'Only this', subtitle: formatDate(date, 'ddd D MMMM'), icon: Calendar1 },
    following: {
      title: 'This and following',
      subtitle: `From ${formatDate(date, 'D MMMM')} on`,
      icon: CalendarRange,
    },
    all: { title: 'All', subtitle: 'Completed ones stay as they are', icon: Repeat },
  };
}

/** Resolves to `this` without asking when the record does not repeat, and undefined on Cancel. */
export function useRepeatScopePicker() {
  const showSheet = useShowSheet();
  return async ({
    title,
    record,
    occurrenceDate,
    scopes = ['this', 'following', 'all'],
  }: ScopeQuestion): Promise<RepeatScope | undefined> => {
    const series = getSeries(record);
    if (series === null) return 'this';
    const options = getScopeOptions(occurrenceDate ?? getDatePart(series.startAt));
    const summary = describeRepeatRule(series.repeatRule, getDatePart(series.startAt));

    return showSheet<RepeatScope>((close) => (
      <Sheet
        title={title}
        message={`It repeats ${summary.replace('Every', 'every')}.`}
        footer={<Button label="Cancel" variant="secondary" isFlexible onPress={close} />}
      >
        <RowGroup>
          {scopes.map((scope) => (
            <Row
              key={scope}
              aria-label={options[scope].title}
              title={options[scope].title}
              subtitle={options[scope].subtitle}
              leading={<IconTile icon={options[scope].icon} />}
              hasChevron
              onPress={() => close(scope)}
            />
          ))}
        </RowGroup>
      </Sheet>
    ));
  };
}
