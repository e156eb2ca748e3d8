import { SCHOOL_IDS } from '../support/records';
import type { AppDriver } from './support/AppDriver';
import { ANNOTATED_LIST_DOCUMENTS, PLANNED_DISTRICT_DOCUMENTS } from './support/documents';
import { expect, test } from './support/fixtures';
import { getCenter, swipeLeft } from './support/gestures';

const { reach, target, lowerTarget, safe } = SCHOOL_IDS;
const WRITE_FAILURE_MESSAGE = /^Couldn’t save/;
const BLOCKED_WRITE_MESSAGE = /^Not saved, because your list can’t be read/;

test.describe('a failed write', () => {
  test('of a set keeps the sheet, its label and the answers', async ({ app, page }) => {
    await app.launch();
    await app.failWrites();
    await app.enterAnswers();
    await page.getByTestId('save-set').tap();
    await page.getByTestId('set-label').fill('Real exam');

    await page.getByTestId('confirm-save').tap();

    await expect(app.getText(WRITE_FAILURE_MESSAGE)).toBeVisible();
    await expect(page.getByTestId('set-label')).toHaveValue('Real exam');
    await app.closeDialog();
    await expect(page.getByTestId('estimate')).toHaveText('412.59');
    await expect(app.getSavedSet('Real exam')).toBeHidden();
  });

  test('of a note shows the toast above the sheet and keeps the text', async ({ app }) => {
    await app.launchWithList([target]);
    await app.failWrites();
    await app.getEntry(target).tap();

    await app.getField('My note').fill('Robotics club');

    // The toast lets touches through. With pointer events on, a trial tap fails if it is covered.
    const toast = app.getText(WRITE_FAILURE_MESSAGE);
    await toast.evaluate(({ style }) => style.setProperty('pointer-events', 'auto', 'important'));
    await toast.tap({ trial: true });
    await expect(app.getField('My note')).toHaveValue('Robotics club');
    await expect(app.getText('Your text isn’t saved yet.')).toBeVisible();
    await expect(app.getEntry(target)).not.toContainText('Robotics club');
  });

  for (const [gesture, performGesture] of Object.entries({
    drag: (app: AppDriver) => app.dragEntry(target, reach),
    swipe: (app: AppDriver) => swipeLeft(app.getEntry(target)),
  })) {
    test(`after a ${gesture} returns the row to its stored position`, async ({ app }) => {
      await app.launchWithList([reach, target]);
      await app.failWrites();
      const initialCenter = await getCenter(app.getEntry(target));

      await performGesture(app);

      await expect(app.getText(WRITE_FAILURE_MESSAGE)).toBeVisible();
      await expect.poll(() => getCenter(app.getEntry(target))).toEqual(initialCenter);
    });
  }
});

for (const { problem, listEntries, explanation } of [
  { problem: 'malformed', listEntries: '{', explanation: 'Nothing has been overwritten' },
  {
    problem: 'newer',
    listEntries: '{"formatVersion":999,"data":[]}',
    explanation: 'A newer version',
  },
]) {
  test(`a ${problem} list is never overwritten until the user starts afresh`, async ({
    app,
    page,
  }) => {
    await app.launchOnTab('list', { ...PLANNED_DISTRICT_DOCUMENTS, listEntries });
    const initialStorage = await app.readStorage();
    await expect(page.getByRole('alert')).toContainText(explanation);

    await app.openTab('search');
    await page.getByTestId(`add-${target}`).tap();
    await expect(app.getText(BLOCKED_WRITE_MESSAGE)).toBeVisible();
    expect(await app.readStorage()).toMatchObject({ listEntries });

    await app.openTab('list');
    await app.tapButton('Start afresh');
    await app.closeDialog('Delete and start afresh');
    await expect(app.getText('Add schools from Search.')).toBeVisible();
    expect(await app.readStorage()).toMatchObject({ resultSets: initialStorage.resultSets });
  });
}

test('a list that failed to load survives an added school, and opens on retry', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = key => {
      if (key === 'listEntries' && !('isListReadable' in window)) {
        throw new Error(`Read failed: key=${key}`);
      }
      return getItem.call(localStorage, key);
    };
  });
  await app.launchOnTab('search', { ...PLANNED_DISTRICT_DOCUMENTS, ...ANNOTATED_LIST_DOCUMENTS });
  await page.getByTestId(`add-${lowerTarget}`).tap();
  await expect(app.getText(BLOCKED_WRITE_MESSAGE)).toBeVisible();

  await page.evaluate(() => {
    Object.assign(window, { isListReadable: true });
  });
  await app.openTab('list');
  await app.tapButton('Try again');

  await expect.poll(() => app.getSchoolIds('entry')).toEqual([reach, target, safe]);
});
