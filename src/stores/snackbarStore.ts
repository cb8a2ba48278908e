import { useEffect } from 'react';

import { defineStore } from './defineStore';

type Snackbar = { message: string; action?: { label: string; onPress(): void } };

type SnackbarState = {
  snackbar: Snackbar | null;
  /** The focused screen's "+", beside which the snackbar is placed. */
  fabPosition: { bottom: number } | null;
  showSnackbar(snackbar: Snackbar): void;
  hideSnackbar(): void;
  /** Returns the function that unregisters `fabPosition`. */
  registerFab(fabPosition: { bottom: number }): () => void;
};

export const useSnackbarStore = defineStore<SnackbarState>((set, get) => ({
  snackbar: null,
  fabPosition: null,
  showSnackbar: (snackbar) => set({ snackbar }),
  hideSnackbar: () => set({ snackbar: null }),
  registerFab(fabPosition) {
    set({ fabPosition });
    return () => {
      if (get().fabPosition === fabPosition) set({ fabPosition: null });
    };
  },
}));

export function useShowSnackbar() {
  return useSnackbarStore((state) => state.showSnackbar);
}

/** For a sheet or form, whose controls an earlier action's snackbar would cover. */
export function useHideSnackbarOnMount(): void {
  const hideSnackbar = useSnackbarStore((state) => state.hideSnackbar);
  useEffect(() => hideSnackbar(), [hideSnackbar]);
}
