import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EditorLoader } from '@/components/forms/EditorLoader';
import { FormContent, FormFooter } from '@/components/forms/FormBody';
import { PlainInput } from '@/components/forms/PlainInput';
import { SaveStatus } from '@/components/forms/SaveStatus';
import { useAutosave } from '@/components/forms/useAutosave';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { findRecord } from '@/database/readRecords';
import { isNoteBlank, type Note, type NoteFields, type NoteInput } from '@/domain/planner/note';
import { useExecuteCommand, useRunCommand } from '@/hooks/useCommand';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/types';
import { deleteNote, saveNote } from '@/services/planner/textRecords';

import { useCopyNote } from './useCopyNote';

function getEditorValues(note: Note | null): NoteFields {
  return { title: note?.title ?? '', body: note?.body ?? '', pinned: note?.pinned ?? false };
}

function NoteEditor({ note, initialValues }: { note: Note | null; initialValues?: NoteInput }) {
  const navigation = useNavigation();
  const { adapters, database } = useServices();
  const execute = useExecuteCommand();
  const runCommand = useRunCommand();
  const copyNote = useCopyNote();
  const [noteId] = useState(() => note?.id ?? adapters.idGenerator.generateId());
  const { values, setValues, isSaved, error, flushChanges } = useAutosave({
    topic: 'note',
    storedValues: getEditorValues(note),
    initialChanges: initialValues,
    load: async () => getEditorValues(await findRecord(database.reader, 'note', noteId)),
    save: (revision) => execute((tx) => saveNote(tx, noteId, revision)),
  });

  async function deleteAndClose() {
    await flushChanges();
    const outcome = await runCommand((tx) => deleteNote(tx, noteId), {
      undoMessage: 'Note deleted',
    });
    if (outcome) navigation.goBack();
  }

  return (
    <StackScreen
      title="Note"
      headerActions={
        <IconButton
          icon={values.pinned ? PinOff : Pin}
          color={values.pinned ? 'blue' : undefined}
          label={values.pinned ? 'Unpin note' : 'Pin note'}
          onPress={() => setValues({ pinned: !values.pinned })}
        />
      }
    >
      <FormContent>
        <PlainInput
          label="Title"
          variant="title"
          placeholder="Title"
          multiline
          submitBehavior="blurAndSubmit"
          value={values.title}
          onChangeText={(title) => setValues({ title })}
        />
        <PlainInput
          label="Note text"
          variant="prose"
          placeholder="Start writing"
          autoFocus={!note}
          multiline
          scrollEnabled={false}
          value={values.body}
          onChangeText={(body) => setValues({ body })}
          style={styles.body}
        />
      </FormContent>
      <FormFooter>
        <VStack isFlexible>
          <SaveStatus isSaved={isSaved} isBlank={isNoteBlank(values)} error={error} />
        </VStack>
        <HStack>
          <IconButton icon={Copy} size={20} label="Copy note" onPress={() => copyNote(values)} />
          <IconButton
            icon={Trash2}
            size={20}
            color="red"
            label="Delete note"
            onPress={deleteAndClose}
          />
        </HStack>
      </FormFooter>
    </StackScreen>
  );
}

export function NoteEditScreen({ route: { params } }: ScreenProps<'NoteEdit'>) {
  return (
    <EditorLoader title="Note" type="note" id={params.noteId}>
      {(note) => <NoteEditor note={note} initialValues={params.initialValues} />}
    </EditorLoader>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1 } });
