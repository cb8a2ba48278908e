import { useId, type ReactNode } from 'react';

import { getRecord } from '@/database/readRecords';
import type { RecordOf, RecordType } from '@/domain/records/recordTypes';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';

type Props<Type extends RecordType> = {
  /** The header's title while the record loads. */
  title: string;
  type: Type;
  id: string | undefined;
  children(baseline: RecordOf<Type> | null): ReactNode;
};

/** Renders an editor with its record as it was on opening, or with null for a new record. */
export function EditorLoader<Type extends RecordType>({ title, type, id, children }: Props<Type>) {
  const query = useDatabaseQuery({
    // A key per mount and no topics: the baseline is never cached and never reloaded.
    key: ['editorBaseline', useId(), id],
    topics: [],
    read: (db) => getRecord(db, type, id ?? ''),
    isEnabled: id !== undefined,
  });
  if (id === undefined) return children(null);
  if (query.isSuccess) return children(query.data);
  return (
    <StackScreen title={title} isForm>
      <QueryView query={query}>{() => null}</QueryView>
    </StackScreen>
  );
}
