import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { TextField } from './TextField';
import { IconButton } from '../ui/IconButton';

type Props = { label: string; value: string; onChange(text: string): void; autoFocus?: boolean };

export function SearchField({ label, value, onChange, autoFocus }: Props) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton icon={X} size={18} label="Clear search" onPress={() => onChange('')} />
        )
      }
    />
  );
}
