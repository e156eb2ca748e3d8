import { SCHOOL_IDS } from '../support/records';
import { DISTRICT_DOCUMENTS, PLANNED_DISTRICT_DOCUMENTS } from './support/documents';
import { expect, test } from './support/fixtures';

const { reach, target } = SCHOOL_IDS;

test('a district is tied to its city, and is dropped with it', async ({ app }) => {
  await app.launchOnTab('search');
  await app.tapButton('City');
  await app.togglePickerOption('AFYONKARAHISAR', 'Afyonkarahisar');
  await app.togglePickerOption('tokat', 'Tokat');
  await app.closeDialog('Show 209 results');
  await app.tapButton('District');
  await app.togglePickerOption('merkez', 'Merkez · Afyonkarahisar');
  await expect(app.getOption('checkbox', 'Merkez · Tokat')).not.toBeChecked();
  await app.closeDialog();

  await app.getRemoveFilterButton('Afyonkarahisar').tap();

  await expect(app.getButton(/^Remove filter/)).toHaveAccessibleName('Remove filter: Tokat');
  await expect(app.getResultCount()).toHaveText('88 results');
});

test('the chosen locations are remembered after a restart', async ({ app }) => {
  await app.launchOnTab('search');
  await app.tapButton('More');
  await app.tapButton('District: All');
  await app.togglePickerOption('tokat merkez', 'Merkez · Tokat');
  await expect(app.getResultCount()).toHaveText('31 results');

  await app.restart();
  await app.openTab('search');

  await expect(app.getRemoveFilterButton('Tokat')).toBeVisible();
  await expect(app.getResultCount()).toHaveText('31 results');
});

test.describe('the range sheet', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchOnTab('search', PLANNED_DISTRICT_DOCUMENTS);
    await app.tapButton('362–443');
  });

  test('keeps the results and shows no error while a bound is half typed', async ({
    app,
    page,
  }) => {
    for (const text of ['4', '42']) {
      await app.getField('Max').fill(text);
      await expect(app.getResultCount()).toHaveText('8 results');
      await expect(page.getByRole('alert')).toBeHidden();
    }

    await app.getField('Max').fill('420');
    await expect(app.getResultCount()).toHaveText('7 results');
  });

  test('explains an invalid bound once its field is left', async ({ app, page }) => {
    for (const [text, message] of [
      ['4', 'A score is between 100 and 500.'],
      ['450', 'Min can’t be above max.'],
    ]) {
      await app.getField('Min').fill(text);
      await app.getField('Max').tap();

      await expect(page.getByRole('alert')).toHaveText(message);
      await expect(app.getResultCount()).toHaveText('8 results');
    }
  });

  test('replaces the score range with a percentile range', async ({ app }) => {
    await app.tapOption('radio', 'Percentile range');
    await app.getField('Min').fill('5,5');
    await app.getField('Max').fill('%7.79');
    await app.closeDialog('Show 2 results');

    await expect.poll(() => app.getSchoolIds('school')).toEqual([reach, target]);
    await expect(app.getRemoveFilterButton('5.5–7.79%')).toBeVisible();
    await expect(app.getRemoveFilterButton('362–443')).toBeHidden();
  });
});

test('filters under More become removable chips, and Clear all removes the rest', async ({
  app,
}) => {
  await app.launchOnTab('search', PLANNED_DISTRICT_DOCUMENTS);
  await app.tapButton('More');
  await app.tapOption('checkbox', 'Safe');
  await app.tapOption('checkbox', 'Prep year');
  await app.closeDialog('Show 3 results');

  await app.getRemoveFilterButton('Prep year').tap();
  await expect(app.getResultCount()).toHaveText('5 results');

  await app.tapButton('Clear all');
  await expect(app.getResultCount()).toHaveText('9,309 results');
  await expect(app.getButton(/^Remove filter/)).toHaveCount(0);
});

test('the gender filter keeps unknown schools and applies to boarding', async ({ app }) => {
  await app.launchOnTab('search', DISTRICT_DOCUMENTS);
  await app.tapButton('More');

  await app.tapOption('checkbox', 'Admits girls');
  await expect(app.getResultCount()).toHaveText('42 results');
  await app.tapOption('checkbox', 'Exam-based');
  await expect(app.getResultCount()).toHaveText('19 results');
  await app.tapOption('checkbox', 'Boarding');
  await expect(app.getResultCount()).toHaveText('1 result');
});

test('the Field picker opens above More and filters the results', async ({ app }) => {
  await app.launchOnTab('search', DISTRICT_DOCUMENTS);
  await app.tapButton('More');
  await app.tapButton('Field: All');

  await app.togglePickerOption('muzik', 'Müzik');
  await app.tapButton('Done');

  await expect(app.getButton('Field: Müzik')).toBeVisible();
  await expect.poll(() => app.getSchoolIds('school')).toEqual([SCHOOL_IDS.talent]);
});

test('schools of unknown language stay in until they are hidden', async ({ app }) => {
  await app.launchOnTab('search');
  await app.tapButton('More');
  await app.tapButton('Language: All');
  await app.togglePickerOption('GERM', 'German');
  await app.tapButton('Done');
  await app.tapButton('Show 6,193 results');

  await app.tapButton('Not known for 6,155 results. Hide');

  await expect(app.getResultCount()).toHaveText('38 results');
});
