import type { NoteFields } from '@/domain/planner/note';
import { useAdapters } from '@/hooks/useServices';
import { useShowSnackbar } from '@/stores/snackbarStore';

export function useCopyNote() {
  const { clipboard } = useAdapters();
  const showSnackbar = useShowSnackbar();
  return async ({ title, body }: NoteFields) => {
    await clipboard.copyText([title, body].filter(Boolean).join('\n\n'));
    showSnackbar({ message: 'Note copied' });
  };
}
