import { act, screen } from '@testing-library/react-native';

import { ApiError, NetworkError, TimeoutError } from '@/api/apiErrors';
import { addUserMessage } from '@/services/agent/messages';
import { LUNCH_REQUEST } from '@dev/fakes/fakeAgentApi';
import { createFakeApi } from '@dev/fakes/fakeApi';
import { createAgentContext } from '@dev/testing/agentContext';
import { fillField, openTab, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestContext } from '@dev/testing/testContext';

async function renderChat(context) {
  await renderApp(context);
  await openTab('AI Center');
  return context;
}

async function sendMessage(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

describe('AiCenterScreen', () => {
  it('offers sign-in when signed out', async () => {
    await renderChat(await createTestContext());

    await pressButton('Sign in');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  it('explains a build without a server', async () => {
    await renderChat(await createTestContext({ api: { ...createFakeApi(), hasServer: false } }));

    expect(await screen.findByText('AI Center isn’t available')).toBeOnTheScreen();
  });

  it('shows the typing state, and blocks Send, until the reply to an example arrives', async () => {
    const { api } = await renderChat(await createAgentContext());
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    api.agent.sendMessage = () => response;

    await pressButton('Spent 12 on lunch');
    await fillField('Message', 'Cash');
    await screen.findByRole('progressbar', { name: 'Tessera is typing' });
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    await act(async () => resolveResponse({ reply: 'Which account?' }));

    await screen.findByText('Which account?');
    expect(screen.queryByRole('progressbar', { name: 'Tessera is typing' })).toBeNull();
  });

  it('sends a suggestion from the stored history', async () => {
    const context = await createAgentContext();
    await context.receiveResponse({ reply: 'Try this.', suggestions: [LUNCH_REQUEST] });
    await renderChat(context);

    await pressButton(LUNCH_REQUEST);

    expect(await screen.findByText('New expense')).toBeOnTheScreen();
  });

  it.each([
    [/took too long/, new TimeoutError()],
    [/Can’t reach the server/, new NetworkError()],
    [/The server had a problem/, new ApiError({ status: 500 })],
  ])('shows %s, and sends the same message again on Retry', async (expectedText, error) => {
    const { api } = await renderChat(await createAgentContext());
    jest.spyOn(api.agent, 'sendMessage').mockRejectedValueOnce(error);
    await sendMessage(LUNCH_REQUEST);
    await screen.findByText(expectedText);

    await pressButton('Retry');

    await screen.findByText('New expense');
    expect(screen.getAllByText(LUNCH_REQUEST)).toHaveLength(1);
  });

  it('offers Retry for a message that had no reply when the app closed', async () => {
    const context = await createAgentContext();
    await context.execute(addUserMessage, LUNCH_REQUEST);

    await renderChat(context);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('keeps the typed text while offline, and sends it after reconnecting', async () => {
    const { adapters, requests } = await renderChat(await createAgentContext());
    await act(() => adapters.connectivity.setConnected(false));
    await screen.findByText('You’re offline');
    await sendMessage(LUNCH_REQUEST);
    expect(requests).toEqual([]);

    await act(() => adapters.connectivity.setConnected(true));
    await pressButton('Send');

    await screen.findByText('New expense');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('keeps a message of 501 characters and names the limit', async () => {
    await renderChat(await createAgentContext());

    await sendMessage('a'.repeat(501));

    expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(501));
  });

  it('returns to the examples after Clear chat', async () => {
    await renderChat(await createAgentContext());
    await sendMessage('Hello');

    await pressButton('Clear chat');
    await pressButton('Delete messages');

    expect(await screen.findByText('What can I do for you?')).toBeOnTheScreen();
  });
});
