import { expect, test } from './support/fixtures';

test.use({ locale: 'tr-TR' });

test.beforeEach(async ({ app, page }) => {
  await page.clock.setSystemTime('2027-07-12T09:00:00Z');
  await app.launch();
  await page.getByTestId('official-open').tap();
});

test('a result of the latest year is saved as active and planned with as it is', async ({
  app,
  page,
}) => {
  await expect(page.getByTestId(/^official-year-/)).toHaveText(['2026', '2027']);
  await page.getByTestId('official-year-2026').tap();
  await page.getByTestId('official-score').fill('412,5934');
  await page.getByTestId('official-save').tap();

  await expect(app.getSavedSet('LGS 2026')).toHaveText(/412,59.*Resmî.*%7,96/);
  await expect(app.getSetStar('LGS 2026')).toBeChecked();
  await app.openTab('search');
  await expect(page.getByTestId('planning-score')).toContainText('resmî puan 412,59');
});

test('a result of a later year is converted by its percentile', async ({ app, page }) => {
  await page.getByTestId('official-year-2027').tap();
  await page.getByTestId('official-score').fill('425');
  await page.getByTestId('official-save').tap();
  await expect(page.getByRole('alert')).toHaveText('Bu alanı doldur.');

  await page.getByTestId('official-percentile').fill('10,92');
  await expect(app.getDialog()).toContainText('2026 ölçeğinde 395,16');
  await page.getByTestId('official-save').tap();

  await expect(app.getSavedSet('LGS 2027')).toHaveText(/425,00.*%10,92/);
  await app.openTab('search');
  await expect(page.getByTestId('planning-score')).toHaveText(/çevrilmiş.*395,16/);
  await expect(app.getRemoveFilterButton('345–426')).toBeVisible();
});

test('a malformed score is refused with its cause', async ({ app, page }) => {
  await page.getByTestId('official-percentile').fill('%0.85');

  for (const [text, message] of [
    ['412,59345', 'Virgülden sonra en fazla 4 basamak yaz.'],
    ['4.12,5', 'Yalnızca bir virgül ya da nokta olabilir.'],
    ['500,01', 'Puan 100 ile 500 arasında olmalı.'],
  ]) {
    await page.getByTestId('official-score').fill(text);
    await page.getByTestId('official-save').tap();
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  expect(await app.readStorage()).toEqual({});
});
