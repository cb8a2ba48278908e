import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from './renderApp';
import type { TestContext } from './testContext';

export async function renderFinanceTab(context: TestContext, tabName: string): Promise<void> {
  await renderApp(context);
  await openTab('Finance', tabName);
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

/** Triggers the accessibility action that stands for a row's swipe or long press. */
export async function triggerRowAction(rowName: RegExp, actionName: string): Promise<void> {
  const row = await screen.findByRole('button', { name: rowName });
  await act(
    async () => void fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
