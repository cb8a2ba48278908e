import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import type { z } from 'zod';

import { DomainError } from '@/domain/errors';
import { reportError } from '@/services/logError';

export type FormOptions<Values, Output> = {
  schema: z.ZodType<Output>;
  defaultValues: Values;
  /** A thrown DomainError is shown beside its `field`, and any other error as `formError`. */
  onSubmit(output: Output): Promise<unknown>;
};

export type ValidatedForm<Values> = {
  values: Values;
  setValues(changes: Partial<Values>): void;
  /** `path` uses dots, as in `actions.0.title`. */
  getError(path: string): string | undefined;
  formError: string | undefined;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Ignores a call while an earlier one is running, so a double tap saves once. */
  submit(): Promise<void>;
};

export function useValidatedForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Values, Output>): ValidatedForm<Values> {
  const { control, formState, setValue, setError, handleSubmit, trigger } = useForm({
    resolver: zodResolver(schema as z.ZodType<Output, Values>) as Resolver<Values, unknown, Output>,
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const isSubmittingRef = useRef(false);

  async function submitOutput(output: Output) {
    try {
      await onSubmit(output);
    } catch (error) {
      const field = error instanceof DomainError ? error.field : undefined;
      const isFormField = field !== undefined && (field.split('.')[0] ?? '') in defaultValues;
      setError(isFormField ? (field as Path<Values>) : 'root', {
        message: reportError('Form submission', error),
      });
    }
  }

  return {
    values: useWatch({ control }) as Values,
    setValues(changes) {
      for (const [key, value] of Object.entries(changes)) {
        setValue(key as Path<Values>, value, { shouldDirty: true });
      }
      if (isSubmitted) void trigger();
    },
    getError: (path) => (get(errors, path) as FieldError | undefined)?.message,
    formError: errors.root?.message,
    isDirty,
    isSubmitting,
    async submit() {
      if (isSubmittingRef.current) return;
      isSubmittingRef.current = true;
      await handleSubmit(submitOutput)();
      isSubmittingRef.current = false;
    },
  };
}
