import { SCHOOL_IDS } from '../support/records';
import { ANNOTATED_LIST_DOCUMENTS, DISTRICT_DOCUMENTS } from './support/documents';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';

const { reach, target } = SCHOOL_IDS;
const TEXT_COLORS = { light: 'rgb(30, 41, 59)', dark: 'rgb(248, 250, 252)' };

test('the chosen language applies to text and numbers, also after a restart', async ({
  app,
  page,
}) => {
  await app.launchOnTab('settings');
  await expect(app.getTableRow('Programmes')).toContainText('9,309');

  await app.tapOption('radio', 'Türkçe');
  await expect(app.getText('9.309')).toBeVisible();

  await app.restart();
  await expect(page.getByTestId('tab-calculate')).toHaveAccessibleName('Hesapla');
});

test('the appearance follows the device until one is chosen', async ({ app, page }) => {
  await app.launchOnTab('settings');
  const yearsCovered = app.getText('2018–2026');
  await expect(yearsCovered).toHaveCSS('color', TEXT_COLORS.light);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(yearsCovered).toHaveCSS('color', TEXT_COLORS.dark);

  await app.tapOption('radio', 'Light');
  await expect(yearsCovered).toHaveCSS('color', TEXT_COLORS.light);
});

test.describe('tags', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchOnTab('settings', ANNOTATED_LIST_DOCUMENTS);
    await app.tapButton(/^Tags/);
  });

  test('a new tag cannot repeat a name in another letter case', async ({ app }) => {
    await app.tapButton('New tag');
    await app.getField('Tag name').fill('yakın');
    await app.closeDialog('Save');

    await app.tapButton('New tag');
    await app.getField('Tag name').fill('YAKIN');

    await expect(app.getText('A tag with this name already exists.')).toBeVisible();
    await expect(app.getButton('Save')).toBeDisabled();
  });

  test('a renamed and recoloured tag stays on its entry', async ({ app }) => {
    await app.tapButton(/^Edit tag: near home/);
    await app.getField('Tag name').fill('by metro');
    await app.tapOption('radio', 'Purple');
    await app.closeDialog('Save');

    await app.tapButton('Edit tag: by metro. On 1 school');

    await expect(app.getOption('radio', 'Purple')).toBeChecked();
  });

  test('deleting a tag counts the affected entries and keeps them', async ({ app }) => {
    await app.tapButton('Delete tag: near home');
    await expect(app.getDialog()).toContainText('comes off 1 school');
    await app.closeDialog('Delete');

    await app.tapButton('Back');
    await app.openTab('list');

    await expect(app.getEntry(target)).toBeVisible();
    await expect(app.getEntry(target)).not.toContainText('near home');
  });
});

test.describe('Delete all my data', () => {
  test.beforeEach(({ app }) => app.launch({ ...ANNOTATED_LIST_DOCUMENTS, ...DISTRICT_DOCUMENTS }));

  test('deletes nothing when cancelled', async ({ app, page }) => {
    const initialStorage = await app.readStorage();
    await app.openTab('settings');

    await page.getByTestId('wipe').tap();
    await app.closeDialog('Cancel');

    expect(await app.readStorage()).toEqual(initialStorage);
  });

  test('clears the form, filters, comparison and Undo held in memory', async ({ app, page }) => {
    await app.enterAnswers();
    await app.openTab('search');
    await page.getByTestId('search-text').fill('anadolu');
    await app.longPressSchools([reach]);
    await app.openTab('list');
    await swipeLeft(app.getEntry(reach));
    await expect(app.getButton('Undo')).toBeVisible();

    await app.deleteAllData();

    await app.openTab('list');
    await expect(app.getText('Add schools from Search.')).toBeVisible();
    // A retrying assertion would also pass when the Undo offer expires by itself.
    expect(await app.getButton('Undo').all()).toEqual([]);
    await app.openTab('search');
    await expect(app.getResultCount()).toHaveText('9,309 results');
    await expect(app.getButton('Clear selection')).toBeHidden();
    await app.openTab('calculate');
    await expect(page.getByTestId('turkish-correct')).toBeEmpty();
    expect(await app.readStorage()).toEqual({});
  });

  test('names what remains when it fails part-way', async ({ app, page }) => {
    await page.evaluate(() => {
      const removeItem = localStorage.removeItem.bind(localStorage);
      Storage.prototype.removeItem = key => {
        if (key === 'resultSets') {
          throw new Error(`Removal failed: key=${key}`);
        }
        removeItem(key);
      };
    });

    await app.deleteAllData();

    await expect(app.getText('Couldn’t delete: saved sets. Try again.')).toBeVisible();
    expect(Object.keys(await app.readStorage())).toEqual(['resultSets']);
  });
});
