import { SCHOOL_IDS } from '../support/records';
import { ANNOTATED_LIST_DOCUMENTS } from './support/documents';
import { expect, test } from './support/fixtures';
import { dragBy, swipeLeft } from './support/gestures';

const { reach, target, safe } = SCHOOL_IDS;

for (const pointerType of ['touch', 'mouse'] as const) {
  test(`a diagonal ${pointerType} swipe removes an entry only when it is long, and never opens it`, async ({
    app,
  }) => {
    await app.launchWithList([reach, target, safe]);

    await dragBy(app.getEntry(reach), { x: -40, y: 8 }, pointerType);
    await swipeLeft(app.getEntry(target), pointerType);

    await expect(app.getButton('Undo')).toBeVisible();
    await expect(app.getDialog()).toBeHidden();
    await expect.poll(() => app.getSchoolIds('entry')).toEqual([reach, safe]);
  });
}

test('Undo after the remove button restores position, notes, opinion and tags', async ({ app }) => {
  await app.launch(ANNOTATED_LIST_DOCUMENTS);
  await app.openEntry(target);
  await app.getField('My note').fill('Typed just before removal');
  await app.closeDialog('Remove from list');
  await expect(app.getEntry(target)).toBeHidden();

  await app.tapButton('Undo');

  await app.getEntry(target).tap();
  await expect(app.getDialog()).toContainText('Choice 2');
  await expect(app.getField('My note')).toHaveValue('Typed just before removal');
  await expect(app.getField('Family note')).toHaveValue('Too far');
  await expect(app.getOption('radio', 'Against')).toBeChecked();
  await expect(app.getOption('checkbox', 'near home')).toBeChecked();
});

test('the Undo offer expires and the entry stays removed', async ({ app, page }) => {
  await page.clock.install();
  await app.launchWithList([target]);
  await swipeLeft(app.getEntry(target));
  await expect(app.getButton('Undo')).toBeVisible();

  await page.clock.fastForward(5000);

  await expect(app.getButton('Undo')).toBeHidden();
  await expect(app.getText('Add schools from Search.')).toBeVisible();
});
