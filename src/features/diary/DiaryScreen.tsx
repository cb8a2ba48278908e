import { useId, useState } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/Screen';
import { getDiaryFields } from '@/database/repositories/diaryRepository';
import { appendParagraph } from '@/domain/planner/diaryEntry';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

import { DiaryEditor } from './DiaryEditor';

export function DiaryScreen({ route: { params = {} } }: ScreenProps<'Diary'>) {
  const today = useToday();
  // The date does not follow midnight, so an entry that is being written stays on its day.
  const [{ date, selectionIndex }, setSelection] = useState({
    date: params.date ?? today,
    selectionIndex: 0,
  });
  const query = useDatabaseQuery({
    // A key per selection and no topics: the editor starts from stored values and reloads itself.
    key: ['diaryBaseline', useId(), selectionIndex],
    topics: [],
    keepsPreviousData: true,
    read: (db) => getDiaryFields(db, date),
  });

  if (!query.isSuccess) {
    return (
      <StackScreen title="Diary">
        <QueryView query={query}>{() => null}</QueryView>
      </StackScreen>
    );
  }
  const appendedText = selectionIndex === 0 ? params.appendedText : undefined;
  return (
    <DiaryEditor
      key={query.data.date}
      storedValues={query.data}
      initialChanges={
        appendedText ? { text: appendParagraph(query.data.text, appendedText) } : undefined
      }
      onSelectDate={(selectedDate) =>
        setSelection({ date: selectedDate, selectionIndex: selectionIndex + 1 })
      }
    />
  );
}
