import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { completeWelcome } from '@/services/firstLaunch';

import { createTestContext, type TestContext } from './testContext';
import { FakeTimeControl } from '../fakes/FakeTimeControl';

type Name = string | RegExp;
type Role = Parameters<typeof screen.findByRole>[0];

/** Renders the whole app, which starts on the welcome screen unless that has been completed. */
export async function launchApp({ adapters, api }: TestContext): Promise<void> {
  adapters.timePicker = { type: 'control', Control: FakeTimeControl };
  render(<App adapters={adapters} api={api} />);
  await screen.findAllByRole('button');
}

/** Renders the whole app past the welcome, on a new database unless `context` is given. */
export async function renderApp(context?: TestContext): Promise<TestContext> {
  const testContext = context ?? (await createTestContext());
  await testContext.execute(completeWelcome);
  await launchApp(testContext);
  return testContext;
}

/** Waits for the element with this role and accessible name, then presses it. */
export async function pressElement(role: Role, name: Name): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(element));
}

export function pressButton(name: Name): Promise<void> {
  return pressElement('button', name);
}

export async function openTab(...names: string[]): Promise<void> {
  for (const name of names) await pressElement('tab', name);
}

export async function fillField(label: Name, text: string): Promise<void> {
  const element = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(element, text));
}

/** Answers the open time picker. */
export async function selectTime(time: string): Promise<void> {
  await fillField('Time (HH:mm)', time);
  await pressButton('Set time');
}
