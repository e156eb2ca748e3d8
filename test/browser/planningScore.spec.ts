import { createAnswerSet, createOfficialSet, SCHOOL_IDS } from '../support/records';
import { ACTIVE_SET_DOCUMENTS, PLANNED_DISTRICT_DOCUMENTS } from './support/documents';
import { expect, test } from './support/fixtures';

test('"Use this" moves the header, range and chips to the exam scale', async ({ app, page }) => {
  await app.launchOnTab('search', PLANNED_DISTRICT_DOCUMENTS);
  await expect(page.getByTestId('planning-score')).toContainText('estimate 412.59');

  await app.tapButton(/432\.02.*Use this/);

  await expect(page.getByTestId('planning-score')).toContainText('exam scale 432.02');
  await expect(app.getRemoveFilterButton('382–463')).toBeVisible();
  await expect(app.getSchoolRow(SCHOOL_IDS.reach)).toContainText('Target');
  await expect(app.getButton(/Use this/)).toBeHidden();
});

test('the save sheet preselects the basic estimate and offers the exam scale', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.enterAnswers();
  await page.getByTestId('save-set').tap();
  await expect(app.getOption('radio', /^Basic estimate.*412\.59/)).toBeChecked();

  await app.tapOption('radio', /^Exam-scale estimate.*432\.02/);
  await app.closeDialog('Save');

  await app.openTab('search');
  await expect(page.getByTestId('planning-score')).toContainText('exam scale 432.02');
});

test('a removed pre-filled range returns only when the planning score changes', async ({
  app,
  page,
}) => {
  await app.launchOnTab('search', {
    resultSets: [createAnswerSet(), createOfficialSet({ isActive: false })],
  });
  await expect(app.getResultCount()).toHaveText('841 results');
  await app.getRemoveFilterButton('362–443').tap();
  await app.openTab('calculate');
  await app.openTab('search');
  await expect(app.getResultCount()).toHaveText('9,309 results');

  await page.getByTestId('planning-score').tap();
  await app.tapOption('radio', /^LGS/);
  await app.closeDialog();

  await expect(page.getByTestId('planning-score')).toContainText('official 425.00');
  await expect(app.getRemoveFilterButton('375–455')).toBeVisible();
});

test('the chips sheet gives measured rates only for a true rank', async ({ app }) => {
  await app.launchOnTab('search', ACTIVE_SET_DOCUMENTS);
  await app.tapButton('What the chips mean');
  await expect(app.getDialog()).toContainText('err on the cautious side');
  await expect(app.getDialog()).not.toContainText('%');
  await app.closeDialog();

  await app.tapButton(/Use this/);
  await app.tapButton('What the chips mean');

  await expect(app.getDialog()).toHaveText(/Safe.*97\.8%.*Target.*46\.3%.*Reach.*2\.0%/);
  await expect(app.getDialog()).toContainText('No chip is a guarantee');
});

test('the chips sheet warns when the estimate is above the exam scale', async ({ app }) => {
  await app.launchOnTab('search', {
    resultSets: [createAnswerSet({}, '20/0 20/0 20/0 7/3 8/2 6/4')],
  });

  await app.tapButton('What the chips mean');

  await expect(app.getDialog()).toContainText('the chips may be optimistic');
});
