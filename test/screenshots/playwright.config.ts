import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  workers: '100%',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
});
