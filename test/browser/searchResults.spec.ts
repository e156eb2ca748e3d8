import { SCHOOL_IDS } from '../support/records';
import { ACTIVE_SET_DOCUMENTS } from './support/documents';
import { expect, test } from './support/fixtures';

const { nineYears, nineYearsSibling, threeYears, local, talent, boysOnlyWithoutScore } = SCHOOL_IDS;

test('text search ignores case, Turkish letters, spacing and word order', async ({ app, page }) => {
  await app.launchOnTab('search');

  await page.getByTestId('search-text').fill('  ISTANBUL   erkek kabatas ');
  await expect.poll(() => app.getSchoolIds('school')).toEqual([nineYears, nineYearsSibling]);

  await app.tapButton('Clear text');
  await expect(app.getResultCount()).toHaveText('9,309 results');
});

test('a row shows location, programme details, admission and latest figures', async ({ app }) => {
  await app.launch();

  await expect(await app.findSchool(threeYears)).toHaveText(
    /Süleymanpaşa, Tekirdağ.*Vocational.*Elektrik.*Technical track.*English.*302\.31.*34\.46%.*30/,
  );
  await expect(await app.findSchool(boysOnlyWithoutScore)).toHaveText(/Boys only.*—.*—.*24/);
  await expect(await app.findSchool(local)).toContainText('Local placement');
  await expect(await app.findSchool(talent)).toContainText('Talent exam');
});

test('matches that the range hides are counted and can be shown', async ({ app, page }) => {
  await app.launchOnTab('search', ACTIVE_SET_DOCUMENTS);
  await page.getByTestId('search-text').fill('kabataş erkek');
  await expect(app.getText('No school matches; widen the score range.')).toBeVisible();

  await app.tapButton('2 results outside the range. Show');

  await expect.poll(() => app.getSchoolIds('school')).toEqual([nineYears, nineYearsSibling]);
});

test.describe('sorting', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchOnTab('search');
    await page.getByTestId('search-text').fill('kabataş');
    await app.tapButton(/^Sort:/);
  });

  test('by base score keeps missing scores last in both directions', async ({ app, page }) => {
    const rows = page.getByTestId(/^school-/);
    await expect(rows).toContainText(['500.00', '497.76', '—', '—', '—']);

    await app.tapOption('radio', 'Low to high');

    await expect(rows).toContainText(['497.76', '500.00', '—', '—', '—']);
  });

  test('by name is applied and remembered after a restart', async ({ app, page }) => {
    await app.tapOption('radio', 'Name');
    await app.tapOption('radio', 'Z to A');
    await expect(page.getByTestId(/^school-/)).toContainText([
      'Senai',
      'Kabataş Erkek',
      'Alankent',
    ]);

    await app.restart();
    await app.openTab('search');

    await expect(app.getButton('Sort: Name, Z to A')).toBeVisible();
  });
});

test('scrolling mounts the 60th row and unmounts rows far above it', async ({ app, page }) => {
  await app.launchOnTab('search');
  const rows = page.getByTestId(/^school-/);
  const sixtiethSchoolId = 's070201';

  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await app.getSchoolIds('school')).toContain(sixtiethSchoolId);
  }).toPass({ intervals: [50] });
  await expect.poll(() => rows.count()).toBeLessThan(60);
  await app.getSchoolRow(sixtiethSchoolId).tap();

  await expect(page.getByRole('heading', { name: 'Antalya Anadolu Lisesi' })).toBeVisible();
});
