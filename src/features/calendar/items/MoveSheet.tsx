import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';

import { Sheet } from '@/components/sheets/Sheet';
import { useDatePicker } from '@/components/sheets/useDatePicker';
import { useDurationPicker } from '@/components/sheets/useDurationPicker';
import { useTimePicker } from '@/components/sheets/useTimePicker';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Switch } from '@/components/ui/Switch';
import {
  createAllDaySchedule,
  createTimedSchedule,
  getTimedDurationMin,
  type ItemSchedule,
  type MovableItem,
} from '@/domain/calendar/itemSchedule';
import { quoteTitle } from '@/domain/text';
import { formatDuration } from '@/domain/time/formatTime';
import { combineDateTime, getDatePart, getNextHour, getTimePart } from '@/domain/time/localTime';
import { useLocalNow } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';

type Props = { item: MovableItem; onClose(schedule?: ItemSchedule): void };

/** Makes the changes of a drag or a resize without a gesture. */
export function MoveSheet({ item, onClose }: Props) {
  const now = useLocalNow();
  const { formatDay, formatTime } = useFormatters();
  const pickDate = useDatePicker();
  const pickTime = useTimePicker();
  const pickDuration = useDurationPicker();
  const [date, setDate] = useState(getDatePart(item.startAt));
  const [time, setTime] = useState(getTimePart(item.isAllDay ? getNextHour(now) : item.startAt));
  const [isAllDay, setIsAllDay] = useState(item.isAllDay);
  const [durationMin, setDurationMin] = useState(getTimedDurationMin(item));
  const isTask = item.type === 'task';
  const schedule = isAllDay
    ? createAllDaySchedule(date)
    : createTimedSchedule(combineDateTime(date, time), durationMin);

  const changeDate = async () =>
    setDate((await pickDate({ title: 'Move to', value: date })) ?? date);
  const changeTime = async () => setTime((await pickTime(time)) ?? time);
  const changeDuration = async () =>
    setDurationMin((await pickDuration({ title: 'Length', durationMin })) ?? durationMin);

  return (
    <Sheet
      title={`Move ${quoteTitle(item.title)}`}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button label="Move" isFlexible onPress={() => onClose(schedule)} />
        </>
      }
    >
      <RowGroup>
        <Row icon={Calendar} title="Date" value={formatDay(date)} hasChevron onPress={changeDate} />
        {isTask && (
          <Row
            icon={Sun}
            title="All day"
            trailingControl={<Switch label="All day" value={isAllDay} onChange={setIsAllDay} />}
          />
        )}
        {!isAllDay && (
          <Row icon={Clock} title="Time" value={formatTime(time)} hasChevron onPress={changeTime} />
        )}
        {isTask && !isAllDay && (
          <Row
            icon={Hourglass}
            title="Length"
            value={formatDuration(durationMin)}
            hasChevron
            onPress={changeDuration}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
