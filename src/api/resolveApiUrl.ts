const DEVELOPMENT_SERVER_PORT = 3000;

type ApiUrlSources = {
  configuredUrl: string | undefined;
  /** Metro's `host:port`, which a phone on the same network can reach. */
  metroHostUri: string | undefined;
  isDevelopment: boolean;
};

/** Returns null for a release build with no server, in which the app works on the device only. */
export function resolveApiUrl({
  configuredUrl,
  metroHostUri,
  isDevelopment,
}: ApiUrlSources): string | null {
  if (isDevelopment) {
    const metroHost = metroHostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return configuredUrl || `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}`;
  }
  if (!configuredUrl) return null;
  if (!configuredUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, received ${configuredUrl}`);
  }
  return configuredUrl;
}
