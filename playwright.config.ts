import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';

const port = process.env.PREVIEW_PORT ?? '4183';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'dot',
  use: {
    baseURL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
  },
  webServer: {
    command: `npm run build:preview && npx vite preview --config dev/vite.config.mts --port ${port} --strictPort`,
    cwd: __dirname,
    url: baseURL,
    timeout: 180_000,
  },
});
