import { SCHOOL_IDS } from '../support/records';
import { ANATOLIAN_SCHOOL_IDS, PLANNED_DISTRICT_DOCUMENTS } from './support/documents';
import { expect, test } from './support/fixtures';

const { reach, target, safe } = SCHOOL_IDS;

test.use({ viewport: { width: 360, height: 740 } });

test.beforeEach(({ app }) => app.launchOnTab('search', PLANNED_DISTRICT_DOCUMENTS));

test('four column headers fit at 360 wide and stay in view while scrolling', async ({
  app,
  page,
}) => {
  await app.longPressSchools(ANATOLIAN_SCHOOL_IDS);
  await page.getByTestId('open-compare').tap();

  await app.getTableRow('Boarding').scrollIntoViewIfNeeded();

  await expect(app.getChart()).not.toBeInViewport();
  for (const schoolId of ANATOLIAN_SCHOOL_IDS) {
    await expect(page.getByTestId(`compare-${schoolId}`)).toBeInViewport({ ratio: 1 });
  }
});

test('removing a column keeps the others, and dropping below two leads back', async ({
  app,
  page,
}) => {
  await app.longPressSchools([reach, target, safe]);
  await page.getByTestId('open-compare').tap();

  await app.tapButton(/^Remove from comparison: Gazi/);
  await expect.poll(() => app.getSchoolIds('compare')).toEqual([reach, safe]);

  await app.tapButton(/^Remove from comparison: Fahreddin/);
  await expect(app.getText('Pick another school to compare')).toBeVisible();
  await expect(page.getByTestId('open-compare')).toBeHidden();
  await expect(app.getSchoolRow(safe)).toBeVisible();
});

test.describe('with two schools', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.longPressSchools([target, safe]);
    await page.getByTestId('open-compare').tap();
  });

  test('the chart, the figures by year and only the differing facts are shown', async ({
    app,
    page,
  }) => {
    await expect(app.getChart()).toHaveAccessibleName(/Gazi.*413\.40.*Hacı.*398\.42/);
    await expect(page.getByRole('group', { name: /^2025,/ })).toHaveText([
      /413\.17.*396\.39/,
      /8\.63%.*11\.34%/,
      /240.*270/,
    ]);
    await expect(page.getByRole('group', { name: '2019, Base score' })).toHaveText(/430\.26.*—/);
    await expect(app.getTableRow('Boarding')).toHaveText(/No.*For boys/);
    await expect(app.getTableRow('School type')).toBeHidden();
  });

  test('a restart keeps a school added from a column, but not the selection', async ({
    app,
    page,
  }) => {
    await app.tapButton(/^Add to list: Gazi/);
    await expect(app.getButton(/^On list: Gazi/)).toBeVisible();

    await app.restart();
    await app.openTab('search');

    await expect(page.getByTestId(`add-${target}`)).toHaveAccessibleName(/^On list/);
    await expect(page.getByTestId('open-compare')).toBeHidden();
  });
});
