import { useState } from 'react';

import { TextField } from '@/components/forms/TextField';
import { localTimeSchema } from '@/domain/records/fieldSchemas';
import type { TimeControlProps } from '@/platform/types';

/** Stands in for the system's time wheel with a text field. */
export function FakeTimeControl({ value, onChange }: TimeControlProps) {
  const [text, setText] = useState(value);

  function changeText(nextText: string) {
    setText(nextText);
    if (localTimeSchema.safeParse(nextText).success) onChange(nextText);
  }

  return <TextField label="Time (HH:mm)" value={text} onChangeText={changeText} />;
}
