import { useState } from 'react';

import { Sheet } from '@/components/sheets/Sheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { DeviceValue } from '@/database/deviceValues';
import { RECORD_TYPE_NAMES } from '@/domain/records/describeRecord';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { defineStore } from '@/stores/defineStore';
import { useShowSheet } from '@/stores/sheetStore';

import { QuickNoteForm } from './QuickNoteForm';
import { QuickReminderForm } from './QuickReminderForm';
import { QuickTaskForm } from './QuickTaskForm';
import { QuickTransactionForm } from './QuickTransactionForm';
import { useQuickAddAccounts } from './useQuickAddAccounts';

const FORMS = {
  task: QuickTaskForm,
  note: QuickNoteForm,
  transaction: QuickTransactionForm,
  reminder: QuickReminderForm,
};

type QuickAddType = keyof typeof FORMS;

const TYPE_OPTIONS = (Object.keys(FORMS) as QuickAddType[]).map((value) => ({
  value,
  label: RECORD_TYPE_NAMES[value].singular,
}));
const LAST_TYPE: DeviceValue<QuickAddType> = { key: 'quickAddType', defaultValue: 'task' };

/** The text outlives the sheet, so dismissing it by accident loses nothing. */
const useDraftStore = defineStore<{ text: string; setText(text: string): void }>((set) => ({
  text: '',
  setText: (text) => set({ text }),
}));

type Props = { initialType: QuickAddType; onChangeType(type: QuickAddType): void; onClose(): void };

function QuickAddSheet({ initialType, onChangeType, onClose }: Props) {
  const [type, setType] = useState(initialType);
  const { text, setText } = useDraftStore((state) => state);
  const Form = FORMS[type];

  function changeType(selectedType: QuickAddType) {
    setType(selectedType);
    onChangeType(selectedType);
  }

  function clearAndClose() {
    setText('');
    onClose();
  }

  return (
    <Sheet
      title="Quick add"
      isTitleHidden
      toolbar={
        <SegmentedControl label="Type" options={TYPE_OPTIONS} value={type} onChange={changeType} />
      }
    >
      <Form text={text} onChangeText={setText} onClose={clearAndClose} />
    </Sheet>
  );
}

export function useQuickAdd() {
  const showSheet = useShowSheet();
  const [lastType = LAST_TYPE.defaultValue, setLastType] = useDeviceValue(LAST_TYPE);
  // Read ahead, so that the sheet opens at its final height instead of with a skeleton.
  useQuickAddAccounts();
  return () =>
    showSheet((close) => (
      <QuickAddSheet initialType={lastType} onChangeType={setLastType} onClose={close} />
    ));
}
