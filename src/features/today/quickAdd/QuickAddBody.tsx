import type { ReactNode } from 'react';

import { FieldError } from '@/components/forms/FieldError';
import type { ValidatedForm } from '@/components/forms/useValidatedForm';
import { Button } from '@/components/ui/Button';
import { HStack } from '@/components/ui/Stack';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';

export type QuickFormProps = {
  /** What has been typed so far, which is carried over when the type changes. */
  text: string;
  onChangeText(text: string): void;
  onClose(): void;
};

type Props = {
  form: Pick<ValidatedForm<unknown>, 'formError' | 'submit'>;
  submitLabel: string;
  onMoreOptions(): void;
  children: ReactNode;
};

export function QuickAddBody({ form, submitLabel, onMoreOptions, children }: Props) {
  return (
    <>
      {children}
      <FieldError message={form.formError} />
      <HStack gap={useIsCompactWindow() ? 'sm' : 'md'}>
        <Button label="More options" variant="secondary" onPress={onMoreOptions} />
        <Button label={submitLabel} isFlexible onPress={form.submit} />
      </HStack>
    </>
  );
}
