import { useShowSheet } from '@/stores/sheetStore';

import { Sheet } from './Sheet';
import { Button } from '../ui/Button';

type ConfirmOptions = {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export function useConfirm() {
  const showSheet = useShowSheet();
  return async ({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
  }: ConfirmOptions): Promise<boolean> => {
    const isConfirmed = await showSheet<boolean>((close) => (
      <Sheet
        title={title}
        message={message}
        footer={
          <>
            <Button label={cancelLabel} variant="secondary" onPress={close} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isFlexible
              onPress={() => close(true)}
            />
          </>
        }
      />
    ));
    return isConfirmed ?? false;
  };
}
