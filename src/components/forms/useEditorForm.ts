import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { RootStackParams } from '@/navigation/types';
import { useHideSnackbarOnMount } from '@/stores/snackbarStore';

import { useValidatedForm, type FormOptions, type ValidatedForm } from './useValidatedForm';
import { useConfirm } from '../sheets/useConfirm';

type EditorOptions<Values, Output> = FormOptions<Values, Output> & {
  /** The default values hold input from elsewhere, such as quick add, which closing would lose. */
  hasCarriedInput?: boolean;
};

type EditorForm<Values> = ValidatedForm<Values> & {
  /** Leaves the screen without asking about unsaved changes. */
  closeEditor(): void;
  /** After a deletion: also leaves the record's detail screen, when the editor is above it. */
  closeEditorAndDetail(detailRouteName: keyof RootStackParams): void;
};

/**
 * The form of an editor screen. It asks before discarding changes, and closes the screen after
 * `onSubmit`, unless that resolves to `false`.
 */
export function useEditorForm<Values extends FieldValues, Output>({
  onSubmit,
  hasCarriedInput = false,
  ...options
}: EditorOptions<Values, Output>): EditorForm<Values> {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isClosingRef = useRef(false);
  useHideSnackbarOnMount();

  function popScreens(screenCount: number) {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.dispatch(StackActions.pop(screenCount));
  }

  const form = useValidatedForm({
    ...options,
    async onSubmit(output) {
      // The screen still takes taps during its exit transition.
      if (isClosingRef.current) return;
      if ((await onSubmit(output)) !== false) popScreens(1);
    },
  });

  usePreventRemove(form.isDirty || hasCarriedInput, async ({ data }) => {
    const shouldClose =
      isClosingRef.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you entered here won’t be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldClose) navigation.dispatch(data.action);
  });

  return {
    ...form,
    closeEditor: () => popScreens(1),
    closeEditorAndDetail: (detailRouteName) =>
      popScreens(navigation.getState()?.routes.at(-2)?.name === detailRouteName ? 2 : 1),
  };
}
