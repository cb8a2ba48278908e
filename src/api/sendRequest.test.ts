import { NetworkError } from './apiErrors';
import { createApi } from './createApi';

function pullThrough(fetch) {
  return createApi({ baseUrl: 'https://api.example.com', fetch }).sync.pullRecords('token', {});
}

afterEach(() => jest.useRealTimers());

describe('sendRequest', () => {
  it('throws a NetworkError after 15 seconds without a response', async () => {
    jest.useFakeTimers();
    const onError = jest.fn();
    pullThrough(
      ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    ).catch(onError);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
  });

  it('throws an ApiError with the code and Retry-After of the response', async () => {
    const body = JSON.stringify({ error: { code: 'rate_limited', message: 'Too many requests' } });

    const result = pullThrough(
      async () => new Response(body, { status: 429, headers: { 'Retry-After': '7' } }),
    );

    await expect(result).rejects.toMatchObject({ code: 'rate_limited', retryAfterMs: 7000 });
  });

  it.each([
    [502, 'ApiError'],
    [200, 'NetworkError'],
  ])('turns an HTML page with status %i into an %s', async (status, name) => {
    const result = pullThrough(async () => new Response('<html></html>', { status }));

    await expect(result).rejects.toMatchObject({ name });
  });
});
