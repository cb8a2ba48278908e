import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ChangeTopic } from '@/database/types';
import { useServices } from '@/hooks/useServices';
import { logError } from '@/services/logError';

import { createAutosaveStore, type AutosaveOptions } from './autosaveStore';
import { useConfirm } from '../sheets/useConfirm';

type Options<Values> = AutosaveOptions<Values> & {
  topic: ChangeTopic;
  /** Input that the editor opens with and that is not stored yet. */
  initialChanges?: Partial<Values>;
};

/**
 * Saves after a pause in typing, and when the user leaves the screen or the app. The options are
 * read once, so give the editor a `key` per record.
 */
export function useAutosave<Values extends object>({
  topic,
  initialChanges,
  ...options
}: Options<Values>) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { adapters, database } = useServices();
  const [store] = useState(() => {
    const createdStore = createAutosaveStore(options);
    if (initialChanges) createdStore.getState().setValues(initialChanges);
    return createdStore;
  });
  const state = useStore(store);
  const { flushChanges, reloadValues } = state;
  const isSaved = state.values === state.savedValues;

  useEffect(() => {
    const subscriptions = [
      adapters.appLifecycle.subscribe(flushChanges),
      database.subscribe((topics) => {
        if (topics.has(topic))
          reloadValues().catch((error) => logError('Reloading an editor', error));
      }),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      void flushChanges();
    };
  }, [adapters, database, topic, flushChanges, reloadValues]);

  /** Resolves to true when the input is saved or the user agrees to lose it. */
  async function confirmExit(): Promise<boolean> {
    if (await flushChanges()) return true;
    return confirm({
      title: 'Leave without saving?',
      message: `Your latest changes couldn’t be saved. ${store.getState().error}`,
      confirmLabel: 'Leave',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(!isSaved, async ({ data }) => {
    if (await confirmExit()) navigation.dispatch(data.action);
  });

  return { ...state, isSaved, confirmExit };
}
