import { SCHOOL_IDS } from '../support/records';
import { ANNOTATED_LIST_DOCUMENTS } from './support/documents';
import { expect, test } from './support/fixtures';

const { reach, target, local, talent } = SCHOOL_IDS;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('Share passes on the previewed text, grouped and numbered for e-Okul', async ({
  app,
  page,
}) => {
  await app.launchWithList([talent, target, local, reach]);
  await app.tapButton('Share list');

  await app.tapButton('Share');
  await app.tapButton('Copy');
  await expect(app.getButton('Copied')).toBeVisible();

  const sharedText = await page.evaluate(() => navigator.clipboard.readText());
  expect(sharedText).toMatch(
    /Local.*1\. Atatürk.*Exam-based.*1\. Gazi.*413\.40.*2\. Fahreddin.*Talent.*1\. Alaeddin/s,
  );
  await expect(page.getByTestId('share-preview')).toHaveText(sharedText);
});

test('notes, opinions and the score are included only when switched on', async ({ app, page }) => {
  await app.launchOnTab('list', ANNOTATED_LIST_DOCUMENTS);
  await app.tapButton('Share list');

  for (const [option, text] of [
    ['Notes and tags', 'Open day on Friday'],
    ['Family opinions and notes', 'Against'],
    ['My score', '412.59'],
  ]) {
    await expect(page.getByTestId('share-preview')).not.toContainText(text);
    await app.tapOption('switch', option);
    await expect(page.getByTestId('share-preview')).toContainText(text);
  }
});

test('a preference code is included only during its own year', async ({ app, page }) => {
  await page.clock.setSystemTime('2026-07-12T09:00:00Z');
  await app.launchWithList([target]);
  await app.tapButton('Share list');
  await expect(page.getByTestId('share-preview')).toContainText('2026 preference code: 24926');
  await app.closeDialog();

  await page.clock.setSystemTime('2027-07-12T09:00:00Z');
  await app.tapButton('Share list');

  await expect(page.getByTestId('share-preview')).not.toContainText('24926');
});
