import type { RecordOf, RecordType } from './recordTypes';

type SearchDocument = { texts: string[]; sortKey: string };

const SEARCH_DOCUMENT_BUILDERS: {
  [Type in RecordType]?: (record: RecordOf<Type>) => SearchDocument;
} = {
  task: (task) => ({ texts: [task.title, task.notes], sortKey: task.dueAt ?? task.createdAt }),
  project: ({ name, description, createdAt }) => ({
    texts: [name, description],
    sortKey: createdAt,
  }),
  habit: (habit) => ({ texts: [habit.name], sortKey: habit.createdAt }),
  reminder: (reminder) => ({ texts: [reminder.title], sortKey: reminder.fireAt }),
  note: (note) => ({ texts: [note.title, note.body], sortKey: note.createdAt }),
  diary_entry: (entry) => ({ texts: [entry.text], sortKey: entry.date }),
  transaction: ({ note, occurredAt }) => ({ texts: [note], sortKey: occurredAt }),
};

/** Returns undefined for a record type that is not searchable. */
export function getSearchDocumentBuilder<Type extends RecordType>(
  type: Type,
): ((record: RecordOf<Type>) => SearchDocument) | undefined {
  return SEARCH_DOCUMENT_BUILDERS[type];
}
