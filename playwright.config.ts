import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/scripts/chromium';
import { API_PORT, API_URL, PREVIEW_PORT } from './e2e/support/ports';

// PREVIEW_URL selects a running preview, such as that of `npm run dev`, instead of a new export.
const runningPreviewUrl = process.env.PREVIEW_URL;
const previewUrl = runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`;

const apiServer = {
  command: 'node --import tsx dev/testMain.ts',
  cwd: 'server',
  url: `${API_URL}/health`,
  env: { PORT: String(API_PORT), CORS_ORIGINS: new URL(previewUrl).origin },
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 } as const,
};

const exportedPreview = {
  command: `npx expo export --platform web && npx sirv dist --single --quiet --port ${PREVIEW_PORT}`,
  cwd: 'dev',
  port: PREVIEW_PORT,
  timeout: 600_000,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-IE',
    timezoneId: 'Europe/Berlin',
    colorScheme: 'dark',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 1_800_000 },
    {
      name: 'screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: runningPreviewUrl ? [apiServer] : [apiServer, exportedPreview],
});
