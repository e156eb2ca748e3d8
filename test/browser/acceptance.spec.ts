import { REFERENCE_ANSWERS, SCHOOL_IDS, splitAnswers } from '../support/records';
import {
  ACTIVE_SET_DOCUMENTS,
  ANATOLIAN_SCHOOL_IDS,
  ANNOTATED_LIST_DOCUMENTS,
  DISTRICT_DOCUMENTS,
  PLANNED_DISTRICT_DOCUMENTS,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';

const { reach, target, safe, girlsOnly, threeYears } = SCHOOL_IDS;
const ERROR_RED = 'rgb(185, 28, 28)';

test('1. a fresh install has empty states, every school and no records', async ({ app }) => {
  await app.launch();
  await expect(app.getText('Enter your answers to see an estimate.')).toBeVisible();
  await app.openTab('search');
  await expect(app.getResultCount()).toHaveText('9,309 results');
  await app.openTab('list');
  await expect(app.getText('Add schools from Search.')).toBeVisible();
  await app.openTab('settings');
  await expect(app.getText('No tags yet')).toBeVisible();
  expect(await app.readStorage()).toEqual({});
});

test('2. the nets and the estimate follow the answers', async ({ app, page }) => {
  await app.launch();
  await app.enterAnswers('18/3 15/6 17/3 9/0 9/0 9/0');

  await expect(page.getByTestId(/-net$/)).toHaveText('17.00 13.00 16.00 9.00 9.00 9.00'.split(' '));
  await expect(app.getText('211.00')).toBeVisible();
  await expect(page.getByTestId('estimate')).toHaveText('412.59');
  await expect(app.getText('Correct + wrong can be at most 20.')).toHaveCount(2);
  await expect(app.getText('The red rows need fixing before you save.')).toBeVisible();
});

test('3. too many answers turn the row red and disable Save', async ({ app, page }) => {
  await app.launch();
  await app.enterAnswers('0/0 15/7');

  await expect(page.getByRole('alert')).toHaveText('Correct + wrong can be at most 20.');
  await expect(page.getByTestId('mathematics-wrong')).toHaveCSS('border-color', ERROR_RED);
  await expect(page.getByTestId('save-set')).toBeDisabled();
});

test('4. a saved set is active and loads after a restart', async ({ app, page }) => {
  await app.launch();
  await app.enterAnswers();
  await app.saveSet('Mock 1');
  await app.restart();
  await app.getSavedSet('Mock 1').tap();

  for (const [subject, { correct, wrong }] of Object.entries(splitAnswers(REFERENCE_ANSWERS))) {
    await expect(page.getByTestId(`${subject}-correct`)).toHaveValue(correct);
    await expect(page.getByTestId(`${subject}-wrong`)).toHaveValue(wrong);
  }
  await expect(app.getSetStar('Mock 1')).toBeChecked();
});

test('5. city, district, type and range leave four schools with chips', async ({ app, page }) => {
  await app.launchOnTab('search', ACTIVE_SET_DOCUMENTS);
  await app.tapButton('City');
  await app.togglePickerOption('istanbul', 'İstanbul');
  await app.closeDialog(/^Show/);
  await app.tapButton('District');
  await app.togglePickerOption('kucukcekmece', 'Küçükçekmece · İstanbul');
  await app.closeDialog(/^Show/);
  await app.tapButton('Type');
  await app.tapOption('checkbox', 'Anatolian');
  await app.closeDialog(/^Show/);
  await app.tapButton('362–443');
  await app.getField('Min').fill('380');
  await app.getField('Max').fill('430');
  await app.closeDialog('Show 4 results');

  await expect(app.getRemoveFilterButton('380–430')).toBeVisible();
  await expect(page.getByTestId(/^school-/)).toHaveText([
    /^Fahreddin Kerim Gökay.*Reach/,
    /^Gazi.*Target/,
    /^Prof\. Dr\. Sabahattin Zaim.*Target/,
    /^Hacı Bektaş Veli.*Safe/,
  ]);
});

test('6. the table and chart show three years and a missing score', async ({ app, page }) => {
  await app.launch();
  await app.openSchool(threeYears);

  await expect(page.getByTestId('year-table').getByRole('group')).toHaveText(
    ['2026 302.31 ≈34.46% 30', '2025 291.24 33.89% 30', '2024 — — 30'],
    { useInnerText: true },
  );
  await expect(app.getChart().getByText(/^20\d\d$/)).toHaveText(['2024', '2025', '2026']);
});

test('7. Compare refuses a fifth school and shows four columns', async ({ app, page }) => {
  await app.launchOnTab('search', PLANNED_DISTRICT_DOCUMENTS);
  await app.longPressSchools([...ANATOLIAN_SCHOOL_IDS, girlsOnly]);
  await expect(page.getByRole('alert')).toContainText('You can compare at most 4 schools.');

  await page.getByTestId('open-compare').tap();
  await expect.poll(() => app.getSchoolIds('compare')).toEqual(ANATOLIAN_SCHOOL_IDS);
});

test('8. an entry shows its note, opinion and tag, and filters by tag', async ({ app, page }) => {
  await app.launchOnTab('search', PLANNED_DISTRICT_DOCUMENTS);
  await page.getByTestId(`add-${reach}`).tap();
  await page.getByTestId(`add-${target}`).tap();
  await app.openEntry(target);
  await page.getByTestId('entry-note').fill('Open day');
  await app.tapOption('radio', 'Against');
  await app.addEntryTag('near home');
  await app.closeDialog('Done');
  await expect(app.getEntry(target)).toHaveText(/near home.*Open day/);
  await expect(app.getEntry(target).getByLabel('Family opinion: Against')).toBeVisible();

  await app.tapOption('radio', 'near home');
  await expect.poll(() => app.getSchoolIds('entry')).toEqual([target]);
});

test('9. adding a school again is refused', async ({ app }) => {
  await app.launchOnSchool(target);
  await app.tapButton('Add to list');
  await app.tapButton('On list');
  await expect(app.getText('Already on your list')).toBeVisible();

  await app.tapButton('Back');
  await app.openTab('list');
  await expect.poll(() => app.getSchoolIds('entry')).toEqual([target]);
});

test('10. a drag and an undone swipe persist after a restart', async ({ app }) => {
  await app.launchWithList([reach, target, safe]);
  await app.dragEntry(safe, reach);
  await expect.poll(() => app.getSchoolIds('entry')).toEqual([safe, reach, target]);
  await swipeLeft(app.getEntry(reach));
  await expect.poll(() => app.getSchoolIds('entry')).toEqual([safe, target]);
  await app.tapButton('Undo');
  await expect.poll(() => app.getSchoolIds('entry')).toEqual([safe, reach, target]);

  await app.restart();
  await app.openTab('list');
  await expect.poll(() => app.getSchoolIds('entry')).toEqual([safe, reach, target]);
});

test('11. every screen works offline', async ({ app, page, context }) => {
  await app.launch(DISTRICT_DOCUMENTS);
  // A phone has the fonts installed with the app, whereas the preview loads them on first use.
  await page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
  await context.setOffline(true);

  await app.enterAnswers();
  await app.saveSet('Mock 1');
  await app.openTab('search');
  await app.longPressSchools([reach]);
  await app.getSchoolRow(target).tap();
  await app.tapButton('Add to list');
  await app.tapButton('Compare');
  await page.getByTestId('open-compare').tap();
  await expect.poll(() => app.getSchoolIds('compare')).toEqual([reach, target]);
  await app.tapButton('Back');
  await app.tapButton('Back');

  for (const [tab, title] of [
    ['list', 'List check'],
    ['settings', 'Tags'],
    ['settings', 'Sources and limits'],
    ['settings', 'Licences'],
  ] as const) {
    await app.openTab(tab);
    await app.tapButton(new RegExp(`^${title}`));
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await app.tapButton('Back');
  }
});

test('12. a wipe removes sets, entries and tags, and keeps the schools', async ({ app }) => {
  await app.launch(ANNOTATED_LIST_DOCUMENTS);
  await app.deleteAllData();

  await expect.poll(() => app.readStorage()).toEqual({});
  await app.openTab('settings');
  await expect(app.getText('No tags yet')).toBeVisible();
  await app.openTab('calculate');
  await expect(app.getText('Enter your answers to see an estimate.')).toBeVisible();
  await app.openTab('list');
  await expect(app.getText('Add schools from Search.')).toBeVisible();
  await app.openTab('search');
  await expect(app.getResultCount()).toHaveText('9,309 results');
});
