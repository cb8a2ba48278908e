import { createStore } from 'zustand';

import { getChangedFields } from '@/domain/collections';
import { createMutex } from '@/domain/mutex';
import { reportError } from '@/services/logError';
import type { Revision } from '@/services/planner/textRecords';

const AUTOSAVE_DELAY_MS = 600;

export type AutosaveState<Values> = {
  values: Values;
  /** The same object as `values` when nothing is unsaved. */
  savedValues: Values;
  error: string | undefined;
  setValues(changes: Partial<Values>): void;
  /** Saves at once, and resolves to false when that fails. */
  flushChanges(): Promise<boolean>;
  /** Shows a change made elsewhere, such as by sync or Undo, unless there is unsaved input. */
  reloadValues(): Promise<void>;
};

export type AutosaveOptions<Values> = {
  storedValues: Values;
  load(): Promise<Values>;
  save(revision: Revision<Values>): Promise<unknown>;
};

export function createAutosaveStore<Values extends object>({
  storedValues,
  load,
  save,
}: AutosaveOptions<Values>) {
  const runExclusive = createMutex();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  return createStore<AutosaveState<Values>>((set, get) => ({
    values: storedValues,
    savedValues: storedValues,
    error: undefined,

    setValues(changes) {
      set({ values: { ...get().values, ...changes } });
      clearTimeout(timeout);
      timeout = setTimeout(get().flushChanges, AUTOSAVE_DELAY_MS);
    },

    flushChanges: () =>
      runExclusive(async () => {
        clearTimeout(timeout);
        const { values, savedValues } = get();
        if (values === savedValues) return true;
        try {
          await save({ previous: savedValues, next: values });
          set({ savedValues: values, error: undefined });
          return true;
        } catch (error) {
          set({ error: reportError('Autosave', error) });
          return false;
        }
      }),

    reloadValues: () =>
      runExclusive(async () => {
        const loadedValues = await load();
        const { values, savedValues } = get();
        const hasChanged = Object.keys(getChangedFields(values, loadedValues)).length > 0;
        if (hasChanged && values === savedValues) {
          set({ values: loadedValues, savedValues: loadedValues });
        }
      }),
  }));
}
