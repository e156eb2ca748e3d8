import { createAnswerSet, createAnswerSets, createOfficialSet } from '../support/records';
import type { AppDriver } from './support/AppDriver';
import { ACTIVE_SET_DOCUMENTS } from './support/documents';
import { expect, test } from './support/fixtures';
import { doubleTap, swipeLeft } from './support/gestures';

/** Enters full marks, whose estimate is 500.00, and opens the save sheet. */
async function openSaveSheet(app: AppDriver) {
  await app.enterAnswers('20/0 20/0 20/0 10/0 10/0 10/0');
  await app.page.getByTestId('save-set').tap();
}

test.describe('after editing a loaded set', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch(ACTIVE_SET_DOCUMENTS);
    await app.getSavedSet('Mock 1').tap();
    await openSaveSheet(app);
  });

  test('Update replaces its answers', async ({ app }) => {
    await app.tapOption('radio', 'Update');
    await app.closeDialog('Save');

    await expect(app.getSavedSet('Mock 1')).toContainText('500.00');
    await expect(app.getOption('radio', /^Make active/)).toHaveCount(1);
  });

  test('Save as new keeps it, and activates the new set by default', async ({ app }) => {
    await app.tapOption('radio', 'Save as new');
    await app.closeDialog('Save');

    await expect(app.getSavedSet('Mock 1')).toContainText('412.59');
    await expect(app.getSavedSet('Mock 2')).toContainText('500.00');
    await expect(app.getSetStar('Mock 2')).toBeChecked();
  });
});

test('a new set leaves an official result active by default', async ({ app }) => {
  await app.launch({ resultSets: [createOfficialSet()] });
  await openSaveSheet(app);
  await expect(app.getOption('switch', /^Make active/)).not.toBeChecked();

  await app.closeDialog('Save');

  await expect(app.getSetStar('LGS')).toBeChecked();
});

test('a double tap on Save stores one set', async ({ app, page }) => {
  await app.launch();
  await openSaveSheet(app);

  await doubleTap(page.getByTestId('confirm-save'));

  await expect(app.getDialog()).toBeHidden();
  await app.restart();
  await expect(app.getOption('radio', /^Make active/)).toHaveCount(1);
});

test('the 201st set is refused with the reason', async ({ app }) => {
  await app.launch({ resultSets: createAnswerSets(200) });
  const initialStorage = await app.readStorage();
  await openSaveSheet(app);

  await app.tapButton('Save');

  await expect(app.getText(/^You can keep at most 200 sets/)).toBeVisible();
  expect(await app.readStorage()).toEqual(initialStorage);
});

test('renaming accepts only a label of 1 to 40 characters', async ({ app }) => {
  await app.launch(ACTIVE_SET_DOCUMENTS);
  await app.tapButton('Options: Mock 1');
  await app.tapButton('Rename');

  await app.getField('Label').fill(' ');
  await expect(app.getButton('Save')).toBeDisabled();
  await app.getField('Label').fill('x'.repeat(41));
  await expect(app.getText('Use at most 40 characters.')).toBeVisible();
  await app.getField('Label').fill('Real exam');
  await app.closeDialog('Save');

  await expect(app.getSavedSet('Real exam')).toContainText('412.59');
});

test('the star makes a set the only active one', async ({ app }) => {
  await app.launch({ resultSets: createAnswerSets(2) });

  await app.getSetStar('Mock 1').tap();

  await expect(app.getSetStar('Mock 1')).toBeChecked();
  await expect(app.getSetStar('Mock 2')).not.toBeChecked();
});

const DELETE_ACTIONS = {
  swipe: (app: AppDriver, label: string) => swipeLeft(app.getSavedSet(label)),
  async menu(app: AppDriver, label: string) {
    await app.tapButton(`Options: ${label}`);
    await app.closeDialog('Delete');
  },
};

for (const [method, deleteSet] of Object.entries(DELETE_ACTIONS)) {
  test(`deleting the active set by ${method} activates the most recent until Undo`, async ({
    app,
  }) => {
    await app.launch({ resultSets: createAnswerSets(3) });

    await deleteSet(app, 'Mock 3');
    await expect(app.getSetStar('Mock 2')).toBeChecked();
    await expect(app.getSavedSet('Mock 3')).toBeHidden();

    await app.tapButton('Undo');
    await expect(app.getSetStar('Mock 3')).toBeChecked();
    await expect(app.getSetStar('Mock 2')).not.toBeChecked();
  });
}

test('Progress charts the scores in order, with the change in each net', async ({ app }) => {
  const firstSet = createAnswerSet({ isActive: false }, '10/0 10/0 10/0 5/0 5/0 5/0');
  await app.launch({ resultSets: [firstSet, createAnswerSet({ label: 'Mock 2' })] });

  await app.tapButton('Progress');

  await expect(app.getChart()).toHaveAccessibleName(/1: 300\.00; 2: 412\.59/);
  await expect(app.getTableRow('Turkish')).toContainText('+7.00');
  await expect(app.getTableRow('Mathematics')).toContainText('+3.00');
});
