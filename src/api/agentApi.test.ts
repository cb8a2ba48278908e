import { TimeoutError } from './apiErrors';
import { createApi } from './createApi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sendMessage', () => {
  it('throws a TimeoutError after 30 seconds without a response', async () => {
    const fetch = ({ signal }) => new Promise((_, reject) => (signal.onabort = reject));
    const { agent } = createApi({ baseUrl: 'https://api.example.com', fetch });
    const startMs = Date.now();
    const result = agent.sendMessage('token', {}).catch((error) => [error, Date.now() - startMs]);

    await jest.runAllTimersAsync();

    expect(await result).toEqual([expect.any(TimeoutError), 30_000]);
  });
});
