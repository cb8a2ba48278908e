import Calendar from 'lucide-react-native/icons/calendar';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { WeekStrip } from '@/components/dates/WeekStrip';
import { FormContent } from '@/components/forms/FormBody';
import { PlainInput } from '@/components/forms/PlainInput';
import { SaveStatus } from '@/components/forms/SaveStatus';
import { useAutosave } from '@/components/forms/useAutosave';
import { useDatePicker } from '@/components/sheets/useDatePicker';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { getDiaryFields, listDiaryMarkers } from '@/database/repositories/diaryRepository';
import { isDiaryEntryBlank, type DiaryEntryFields } from '@/domain/planner/diaryEntry';
import { formatDateWithYear } from '@/domain/time/formatTime';
import { getWeekRange, type LocalDate } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useExecuteCommand, useRunCommand } from '@/hooks/useCommand';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { deleteDiaryEntry, saveDiaryEntry } from '@/services/planner/textRecords';
import { SIZES, SPACING } from '@/theme';

import { DaySummary } from './DaySummary';
import { EarlierEntries } from './EarlierEntries';
import { MoodField } from './MoodField';

function getMoodQuestion(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'How was today?';
  const dateLabel = formatDateWithYear(date, today, 'dddd D MMMM');
  return date < today ? `How was ${dateLabel}?` : `Looking ahead to ${dateLabel}`;
}

type Props = {
  storedValues: DiaryEntryFields;
  initialChanges?: Partial<DiaryEntryFields>;
  onSelectDate(date: LocalDate): void;
};

export function DiaryEditor({ storedValues, initialChanges, onSelectDate }: Props) {
  const { date } = storedValues;
  const { database } = useServices();
  const today = useToday();
  const execute = useExecuteCommand();
  const runCommand = useRunCommand();
  const pickDate = useDatePicker();
  const week = getWeekRange(date, useSettings().weekStart);
  const { data: markers = [] } = useDatabaseQuery({
    key: ['diaryMarkers', week],
    topics: ['diary_entry'],
    read: (db) => listDiaryMarkers(db, week),
  });
  const { values, setValues, isSaved, error, flushChanges, confirmExit } = useAutosave({
    topic: 'diary_entry',
    storedValues,
    initialChanges,
    load: () => getDiaryFields(database.reader, date),
    save: (revision) => execute((tx) => saveDiaryEntry(tx, revision)),
  });
  const isBlank = isDiaryEntryBlank(values);

  async function selectDate(selectedDate: LocalDate | null | undefined) {
    if (selectedDate && selectedDate !== date && (await confirmExit())) onSelectDate(selectedDate);
  }

  async function deleteEntry() {
    await flushChanges();
    await runCommand((tx) => deleteDiaryEntry(tx, date), { undoMessage: 'Entry deleted' });
  }

  return (
    <StackScreen
      title="Diary"
      headerActions={
        <IconButton
          icon={Calendar}
          size={20}
          label="Go to date"
          onPress={async () => selectDate(await pickDate({ title: 'Go to date', value: date }))}
        />
      }
    >
      <View style={styles.strip}>
        <WeekStrip
          selectedDate={date}
          onSelect={selectDate}
          getDotColors={(stripDate) =>
            markers.some((marker) => marker.date === stripDate) ? ['pink'] : []
          }
        />
      </View>
      <FormContent>
        <MoodField
          question={getMoodQuestion(date, today)}
          value={values.mood}
          onChange={(mood) => setValues({ mood })}
        />
        <Card style={styles.textCard}>
          <PlainInput
            label="Diary text"
            variant="prose"
            placeholder="What happened, and what’s on your mind?"
            multiline
            scrollEnabled={false}
            value={values.text}
            onChangeText={(text) => setValues({ text })}
            style={styles.text}
          />
          <HStack style={styles.status}>
            <VStack isFlexible>
              <SaveStatus isSaved={isSaved} isBlank={isBlank} error={error} />
            </VStack>
            {!isBlank && (
              <IconButton icon={Trash2} size={18} label="Delete entry" onPress={deleteEntry} />
            )}
          </HStack>
        </Card>
        {date <= today && <DaySummary date={date} />}
        <EarlierEntries date={date} onSelect={selectDate} />
      </FormContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  textCard: { gap: 0, paddingBottom: SPACING.xs },
  text: { minHeight: 200 },
  status: { minHeight: SIZES.touchTarget, marginRight: -SPACING.md },
});
