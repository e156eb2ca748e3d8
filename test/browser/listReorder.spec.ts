import { getExamSchoolIds, SCHOOL_IDS } from '../support/records';
import { expect, test } from './support/fixtures';
import { dragBy, swipeLeft } from './support/gestures';

const { reach: first, target: second, safe: third } = SCHOOL_IDS;
const FULL_LIST_IDS = getExamSchoolIds(20);

for (const pointerType of ['touch', 'mouse'] as const) {
  test.describe(`by ${pointerType}`, () => {
    test('two drags in a row both reorder the list', async ({ app }) => {
      await app.launchWithList([first, second, third]);

      await app.dragEntry(first, second, pointerType);
      await expect.poll(() => app.getSchoolIds('entry')).toEqual([second, first, third]);

      await app.dragEntry(third, first, pointerType);
      await expect.poll(() => app.getSchoolIds('entry')).toEqual([second, third, first]);
    });

    test('a drag works at the end of a scrolled list of 20', async ({ app }) => {
      const [nineteenth, twentieth] = FULL_LIST_IDS.slice(18);
      await app.launchWithList(FULL_LIST_IDS);
      await app.getEntry(twentieth).scrollIntoViewIfNeeded();

      await app.dragEntry(twentieth, nineteenth, pointerType);

      await expect
        .poll(() => app.getSchoolIds('entry'))
        .toEqual([...FULL_LIST_IDS.slice(0, 18), twentieth, nineteenth]);
    });

    test('a tap on one handle does not disturb a drag by another', async ({ app }) => {
      await app.launchWithList([first, second, third]);
      await dragBy(app.getDragHandle(first), { x: 0, y: 0 }, pointerType);

      await app.dragEntry(third, second, pointerType);

      await expect.poll(() => app.getSchoolIds('entry')).toEqual([first, third, second]);
    });

    test('a swipe that starts on a handle leaves the list responsive', async ({ app }) => {
      await app.launchWithList([first, second, third]);
      await swipeLeft(app.getDragHandle(first), pointerType);

      await app.getEntry(third).tap();

      await expect(app.getDialog()).toBeVisible();
    });
  });
}

test('a vertical touch drag over a row scrolls the list, also after a tap on a handle', async ({
  app,
}) => {
  await app.launchWithList(FULL_LIST_IDS);
  await app.getDragHandle(FULL_LIST_IDS[0]).tap();

  await dragBy(app.getEntry(FULL_LIST_IDS[2]), { x: -10, y: -200 });

  await expect(app.getButton('Share list')).not.toBeInViewport();
  await expect(app.getDialog()).toBeHidden();
  expect(await app.getSchoolIds('entry')).toEqual(FULL_LIST_IDS);
});

test('the move buttons reorder an entry and stop at the ends', async ({ app }) => {
  await app.launchWithList([first, second]);
  await app.getEntry(first).tap();

  await app.tapButton('Move down');
  await expect(app.getButton('Move down')).toBeDisabled();
  await expect.poll(() => app.getSchoolIds('entry')).toEqual([second, first]);

  await app.tapButton('Move up');
  await expect(app.getButton('Move up')).toBeDisabled();
  await expect.poll(() => app.getSchoolIds('entry')).toEqual([first, second]);
});
