import { test as baseTest, expect } from '@playwright/test';
import { TRANSLATIONS } from '../../../src/i18n/translations';
import { AppDriver } from './AppDriver';

/** Provides `app`, and fails a test that logs an error or requests anything outside the preview. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context, baseURL, locale }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    context.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        errors.push(`External request: url=${request.url()}`);
      }
    });

    await runTest(
      new AppDriver(page, TRANSLATIONS[locale?.startsWith('tr') ? 'tr' : 'en'].strings),
    );

    expect(errors).toEqual([]);
  },
});

export { expect };
