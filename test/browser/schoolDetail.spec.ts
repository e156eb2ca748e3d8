import { createEntries, getExamSchoolIds, SCHOOL_IDS } from '../support/records';
import { ACTIVE_SET_DOCUMENTS, PLANNED_DISTRICT_DOCUMENTS } from './support/documents';
import { expect, test } from './support/fixtures';
import { getCenter } from './support/gestures';

const { target, nineYears, safe, local } = SCHOOL_IDS;

test('touching a year in the chart shows its value for the selected metric', async ({
  app,
  page,
}) => {
  await app.launchOnSchool(nineYears);
  const chart = app.getChart();
  const chartWithLegend = chart.locator('..');
  await chart.tap({ trial: true });

  const { x, y } = await getCenter(chart.getByText(/^(20|’)21$/));
  await page.touchscreen.tap(x, y);
  await expect(chartWithLegend).toHaveText(/2021\s· Base score.*486\.30/);

  await app.tapOption('radio', 'Percentile');
  await expect(chartWithLegend).toHaveText(/2021\s· Percentile.*0\.09%/);
});

test('the history says in how many years the rank was enough, and its origin', async ({ app }) => {
  await app.launchOnSchool(target, ACTIVE_SET_DOCUMENTS);

  await expect(app.getText('On the exam’s scale, enough in 9 of 9 years')).toBeVisible();
  await expect(app.getText(/^Your rank is 5\.18%, estimated from your answers/)).toBeVisible();
  await expect(app.getText('On that scale this school would be “Safe”.')).toBeVisible();
});

test('Compare years shows the change between any two years', async ({ app }) => {
  await app.launchOnSchool(target);

  await app.pickOption(/^From:/, '2019');
  await app.pickOption(/^To:/, '2022');

  await expect(app.getTableRow('→')).toContainText(['−17.44', '+0.48', '−40']);
});

test('another programme of the school is one tap away, with its own dated code', async ({
  app,
}) => {
  await app.launchOnSchool(nineYears);

  await app.tapButton(/^English.*497\.76/);
  await expect(app.getTableRow('2026 preference code')).toContainText('24627');

  await app.tapButton('Back');
  await expect(app.getTableRow('2026 preference code')).toContainText('24626');
});

test('a local school explains its admission instead of showing a chart', async ({ app }) => {
  await app.launchOnSchool(local);

  await expect(app.getText(/^Local placement goes by your address/)).toBeVisible();
  await expect(app.getChart()).toBeHidden();
});

test('Back returns to the same scroll position and filters', async ({ app }) => {
  await app.launchOnTab('search', PLANNED_DISTRICT_DOCUMENTS);
  await app.getRemoveFilterButton('362–443').tap();
  const row = app.getSchoolRow(safe);
  await row.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await row.tap({ trial: true });
  const initialCenter = await getCenter(row);

  await row.tap();
  await app.tapButton('Back');

  await expect(row).toBeVisible();
  await expect.poll(() => getCenter(row)).toEqual(initialCenter);
  await expect(app.getResultCount()).not.toBeInViewport();
  await expect(app.getResultCount()).toHaveText('44 results');
});

test('edits to a listed school appear in My List', async ({ app }) => {
  await app.launchWithList([target]);
  await app.getEntry(target).tap();
  await app.closeDialog('Open school');

  await app.tapOption('radio', 'Agree');
  await app.addEntryTag('dream');
  await app.getField('My note').fill('Robotics club');
  await app.tapButton('Back');

  await expect(app.getEntry(target)).toHaveText(/dream.*Robotics club/);
  await expect(app.getEntry(target).getByLabel('Family opinion: Agree')).toBeVisible();
});

test('the 21st school is refused with the reason', async ({ app }) => {
  await app.launchOnSchool(target, { listEntries: createEntries(getExamSchoolIds(20)) });

  await app.tapButton('Add to list');

  await expect(app.getText(/^Your list holds at most 20 schools/)).toBeVisible();
  await expect(app.getButton('Add to list')).toBeVisible();
});
