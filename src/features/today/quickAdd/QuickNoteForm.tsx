import { useNavigation } from '@react-navigation/native';

import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { noteFieldsSchema } from '@/domain/planner/note';
import { useExecuteCommand } from '@/hooks/useCommand';
import { createNote } from '@/services/planner/textRecords';

import { QuickAddBody, type QuickFormProps } from './QuickAddBody';
import { QuickTextField } from './QuickTextField';

export function QuickNoteForm({ text, onChangeText, onClose }: QuickFormProps) {
  const { navigate } = useNavigation();
  const execute = useExecuteCommand();
  const form = useValidatedForm({
    schema: noteFieldsSchema,
    defaultValues: { body: text },
    onSubmit: (fields) =>
      execute((tx) => createNote(tx, fields), { undoMessage: 'Note added' }).then(onClose),
  });

  function openEditor() {
    onClose();
    navigate('NoteEdit', { initialValues: form.values });
  }

  return (
    <QuickAddBody form={form} submitLabel="Add note" onMoreOptions={openEditor}>
      <QuickTextField
        form={form}
        name="body"
        label="Note text"
        placeholder="Jot something down"
        multiline
        onChangeText={onChangeText}
      />
    </QuickAddBody>
  );
}
