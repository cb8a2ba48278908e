import { TextInput } from 'react-native';

/** BottomSheetTextInput calls this on blur, and react-native-web does not define it. */
function defineFocusedInputAccessor(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}

export function applyBrowserWorkarounds(): void {
  defineFocusedInputAccessor();
}
