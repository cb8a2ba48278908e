import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import type { ValidatedForm } from '@/components/forms/useValidatedForm';

type Props<Name extends string> = TextFieldProps & {
  form: ValidatedForm<Record<NoInfer<Name>, string>>;
  name: Name;
};

/** The field that holds the text which the quick-add forms share. */
export function QuickTextField<Name extends string>({
  form,
  name,
  onChangeText,
  ...fieldProps
}: Props<Name>) {
  return (
    <TextField
      isLabelHidden
      autoFocus
      value={form.values[name]}
      error={form.getError(name)}
      onChangeText={(text) => {
        form.setValues({ [name]: text } as Record<Name, string>);
        onChangeText?.(text);
      }}
      {...(!fieldProps.multiline && { enterKeyHint: 'done', onSubmitEditing: form.submit })}
      {...fieldProps}
    />
  );
}
