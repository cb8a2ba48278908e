import { resolveApiUrl } from './resolveApiUrl';

describe('resolveApiUrl', () => {
  it("uses Metro's host in a development build with no configured URL", () => {
    const apiUrl = resolveApiUrl({ metroHostUri: 'laptop.local:8081', isDevelopment: true });

    expect(apiUrl).toBe('http://laptop.local:3000');
  });

  it('returns null in a release build with no configured URL', () => {
    expect(resolveApiUrl({ isDevelopment: false })).toBeNull();
  });

  it('rejects an http URL in a release build', () => {
    const resolveInsecureUrl = () =>
      resolveApiUrl({ configuredUrl: 'http://example.com', isDevelopment: false });

    expect(resolveInsecureUrl).toThrow('must start with https://');
  });
});
