import { createEntries, SCHOOL_IDS } from '../support/records';
import type { AppDriver } from './support/AppDriver';
import { ANNOTATED_LIST_DOCUMENTS } from './support/documents';
import { expect, test } from './support/fixtures';

const { reach, target, safe } = SCHOOL_IDS;

async function readStoredEntries(app: AppDriver) {
  return (await app.readStorage()).listEntries;
}

test('the family filter shows true positions and no drag handles', async ({ app }) => {
  await app.launchOnTab('list', ANNOTATED_LIST_DOCUMENTS);

  await app.pickOption('Family', 'Against');
  await expect.poll(() => app.getSchoolIds('entry')).toEqual([target]);
  await expect(app.getEntry(target).getByText('2', { exact: true })).toBeVisible();
  await expect(app.getDragHandle(target)).toBeHidden();

  await app.tapOption('radio', 'All');
  await expect.poll(() => app.getSchoolIds('entry')).toEqual([reach, target, safe]);
});

test('a delisted school can be recognised, edited and removed', async ({ app }) => {
  await app.launch({ listEntries: createEntries([target], [{ schoolId: 'delisted' }]) });
  await app.openEntry('delisted');

  await app.tapOption('radio', 'Unsure');
  await expect(app.getEntry('delisted')).toHaveText(
    /Gazi Anadolu Lisesi.*Küçükçekmece, İstanbul.*School no longer listed/,
  );
  await expect(app.getEntry('delisted').getByLabel('Family opinion: Unsure')).toBeVisible();

  await app.closeDialog('Remove from list');
  await expect(app.getText('Add schools from Search.')).toBeVisible();
});

test('a typed tag name is saved when the entry sheet closes', async ({ app, page }) => {
  await app.launch({ listEntries: createEntries([target]) });
  await app.openEntry(target);
  await app.tapButton('New tag');
  await page.getByLabel('Tag name').fill('open day');

  await app.closeDialog('Done');

  await expect(app.getEntry(target)).toContainText('open day');
});

test.describe('the entry sheet', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install({ time: '2027-07-12T09:00:00Z' });
    await app.launch(ANNOTATED_LIST_DOCUMENTS);
    await app.openEntry(target);
  });

  test('saves both notes as they are typed', async ({ app }) => {
    await app.getField('My note').fill('Robotics club');
    await app.getField('Family note').fill('20 minutes by metro');
    await expect.poll(() => readStoredEntries(app)).toContain('20 minutes by metro');

    await app.restart();
    await app.openEntry(target);

    await expect(app.getField('My note')).toHaveValue('Robotics club');
    await expect(app.getField('Family note')).toHaveValue('20 minutes by metro');
  });

  test('saves a note when the app enters the background before autosave', async ({ app, page }) => {
    await app.getField('My note').tap();
    await page.clock.pauseAt('2027-07-12T10:00:00Z');
    await app.getField('My note').fill('Robotics club');

    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });

    await expect.poll(() => readStoredEntries(app)).toContain('Robotics club');
  });

  test('reports a paste past the limit instead of truncating it', async ({ app, page }) => {
    await app.getField('My note').fill('x'.repeat(2001));
    await app.getField('Family note').fill('x'.repeat(1001));

    await expect(page.getByRole('alert')).toContainText(['limit of 2,000', 'limit of 1,000']);
    await expect(app.getField('My note')).toHaveValue('Open day on Friday');
    await expect(app.getField('Family note')).toHaveValue('Too far');
  });

  test('clears the opinion and a tag', async ({ app }) => {
    await app.tapButton('Clear opinion');
    await app.tapOption('checkbox', 'near home');
    await app.closeDialog('Done');

    await expect(app.getEntry(target)).not.toHaveText(/Against|near home/);
  });
});
