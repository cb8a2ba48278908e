export type PreviewOptions = {
  seed: string | null;
  randomSeed: number;
  apiUrl: string;
  areNotificationsDenied: boolean;
};

/** Navigation rewrites the URL, so a query parameter is remembered for the tab's later reloads. */
function readParameter(name: string): string | null {
  const value = new URLSearchParams(location.search).get(name);
  if (value !== null) sessionStorage.setItem(name, value);
  return sessionStorage.getItem(name);
}

export function readPreviewOptions(): PreviewOptions {
  return {
    seed: new URLSearchParams(location.search).get('seed'),
    randomSeed: Number(readParameter('random') ?? 1),
    apiUrl:
      readParameter('api') ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:3000`,
    areNotificationsDenied: readParameter('notifications') === 'denied',
  };
}
