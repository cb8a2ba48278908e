import {
  AGENT_ROUTE,
  getTypingIndicator,
  openChat,
  sendMessages,
  submitMessage,
} from './agentSetup';
import { signIn } from './support/account';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  resumeAppAt,
  tapButton,
  test,
} from './support/app';
import { captureScreen } from './support/screenshots';

const MESSAGES_BY_SCREEN = {
  'proposals-money': ['Move 40 from bank to savings', 'Budget 80 a week for food'],
  'proposals-plans': ['Pay rent on the 1st of every month', 'Remind me to call Mum at 6 tomorrow'],
  'proposals-routines': [
    'Read every weekday at 9pm as a habit',
    'Every month on the 1st add 2000 salary to bank',
  ],
  'proposals-tasks': ['Move design review to Friday', 'I finished the tax forms'],
  'proposals-records': ['Create a project called Garden', 'Add a savings account called Holiday'],
  'proposals-text': ['Note: the bike lock code is 4417', 'Diary: ran along the canal before work'],
  'proposals-tracking': ['Start a 25 minute timer', 'Check in drink water'],
  'proposals-long': ['Spent 9999999999.99 from cash', `Add task ${'wrap gifts '.repeat(18)}`],
  'answers-money': ['What’s my balance?', 'How is my food budget?'],
  'answers-plans': ['What’s on tomorrow?', 'What are my streaks?'],
};

test('chat conversation', async ({ page }) => {
  await openApp(page, { path: 'ai', seed: 'demo' });
  await captureScreen(page, 'agent-signed-out');
  await tapButton(page, 'Sign in');
  await signIn(page);
  await captureScreen(page, 'agent-empty');
  await sendMessages(page, 'How much on food this month?', 'Add lunch 12 euros');
  await captureScreen(page, 'agent-question');
  await sendMessages(page, 'Cash');
  await captureScreen(page, 'agent-proposal');
  await sendMessages(page, 'No, make it 15');
  await tapButton(page, 'Confirm');
  await getButton(page, 'View transaction').waitFor();
  await captureScreen(page, 'agent-confirmed');
  await sendMessages(page, 'Create a project called Garden');
  await tapButton(page, 'Edit');
  await tapButton(page, 'Save project');
  await getButton(page, 'View project').waitFor();
  await captureScreen(page, 'agent-edited');
});

test('chat failures', async ({ page }) => {
  await openChat(page);
  await sendMessages(page, 'Budget 300 a month for food');
  await tapButton(page, 'Confirm');
  await getVisibleText(page, /already has a monthly budget/).waitFor();
  await captureScreen(page, 'agent-refused');

  await resumeAppAt(page, '2027-03-17T11:00:00+01:00');
  const pendingRoute = new Promise((resolve) => page.route(AGENT_ROUTE, resolve));
  await getVisibleText(page, /^Expired/).waitFor();
  await submitMessage(page, 'What’s on tomorrow?');
  await getTypingIndicator(page).waitFor();
  await captureScreen(page, 'agent-typing');
  await (await pendingRoute).abort();
  await getButton(page, 'Retry').waitFor();
  await getField(page, 'Message').fill('A very long message. '.repeat(25));
  await captureScreen(page, 'agent-error');

  await getField(page, 'Message').fill('Add lunch 12 euros');
  await page.context().setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await captureScreen(page, 'agent-offline');
});

test('proposal and answer cards', async ({ page }) => {
  await openChat(page);
  for (const [name, texts] of Object.entries(MESSAGES_BY_SCREEN)) {
    await sendMessages(page, ...texts);
    await captureScreen(page, `agent-${name}`);
    await tapButton(page, 'Clear chat');
    await tapButton(page, 'Delete messages');
    await getVisibleText(page, 'What can I do for you?').waitFor();
  }
});
