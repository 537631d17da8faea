import path from 'node:path';

import { defineConfig } from '@playwright/test';

import type { TestOptions } from './support/fixtures';
import {
  apiPort,
  apiUrl,
  databaseUrl,
  findChromium,
  repositoryDirectory,
  reuseServers,
  timeZone,
  webPort,
  webUrl,
} from './support/settings';
import { languages, parseVariants, viewports } from './support/variants';

const screenshotVariants = parseVariants(
  process.env.SCREENSHOT_VARIANTS ?? 'light-en-390,dark-en-390,light-ja-390',
);

const serverStartTimeout = 10 * 60_000;

export default defineConfig<TestOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: webUrl,
    viewport: viewports[1],
    isMobile: true,
    hasTouch: true,
    timezoneId: timeZone,
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The app calls the dev server's default port. Redirecting it here keeps the port out of
      // the bundle, where Metro's cache would preserve a stale value.
      args: [`--host-resolver-rules=MAP *:8080 127.0.0.1:${apiPort}`],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    {
      name: 'accessibility',
      testDir: 'screenshots',
      use: { variants: parseVariants('light-en-390') },
    },
    ...languages
      .map((language) => ({
        name: `screenshots-${language}`,
        testDir: 'screenshots',
        timeout: 10 * 60_000,
        use: {
          language,
          variants: screenshotVariants.filter((variant) => variant.language === language),
          deviceScaleFactor: 2,
        },
      }))
      .filter(({ use }) => use.variants.length > 0),
  ],
  webServer: [
    {
      name: 'api',
      command: 'go run ./dev',
      cwd: path.join(repositoryDirectory, 'server'),
      env: { PORT: apiPort, DATABASE_URL: databaseUrl, REDIS_URL: '' },
      url: `${apiUrl}/readyz`,
      reuseExistingServer: reuseServers,
      timeout: serverStartTimeout,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
    },
    {
      name: 'web',
      command: `npx expo export --platform web --no-minify && npx sirv dist --single --dev --quiet --port ${webPort}`,
      cwd: path.join(repositoryDirectory, 'app/dev'),
      env: { EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      url: webUrl,
      reuseExistingServer: reuseServers,
      timeout: serverStartTimeout,
    },
  ],
});
