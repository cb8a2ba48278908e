import { render, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '@dev/fakes/fakeAdapters';
import { createFakeApi } from '@dev/fakes/fakeApi';
import { createNodeSqlExecutor } from '@dev/testing/nodeSqlExecutor';
import { pressButton } from '@dev/testing/renderApp';

import { App } from './App';

function renderWithFailingDatabase() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const executor = createNodeSqlExecutor();
  jest.spyOn(executor, 'execute').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App adapters={createFakeAdapters(executor)} api={createFakeApi()} />);
}

describe('App', () => {
  it('shows an error when the database cannot be opened', async () => {
    renderWithFailingDatabase();

    expect(await screen.findByText('Tessera couldn’t open your data')).toBeOnTheScreen();
  });

  it('opens the database on Retry', async () => {
    renderWithFailingDatabase();

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});
