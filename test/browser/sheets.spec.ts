import { SCHOOL_IDS } from '../support/records';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { dragBy } from './support/gestures';

const { target } = SCHOOL_IDS;

/** The handle has no role or name. It follows the container of the sheet's content. */
function getSheetHandle(app: AppDriver) {
  return app.page.getByTestId('sheet-content').locator('xpath=following::div[1]/div');
}

const CLOSE_ACTIONS = {
  backdrop: (app: AppDriver) => app.getDialog().tap({ position: { x: 195, y: 8 } }),
  handle: (app: AppDriver) => dragBy(getSheetHandle(app), { x: 0, y: 400 }),
  'Close button': (app: AppDriver) => app.tapButton('Close'),
};

for (const [control, closeSheet] of Object.entries(CLOSE_ACTIONS)) {
  test(`a sheet closed by its ${control} reopens with the typed note`, async ({ app }) => {
    await app.launchWithList([target]);
    await app.getEntry(target).tap();
    await app.getField('My note').fill('Robotics club');

    await closeSheet(app);

    await expect(app.getDialog()).toBeHidden();
    await expect(app.getEntry(target)).toContainText('Robotics club');
    await app.getEntry(target).tap();
    await expect(app.getField('My note')).toHaveValue('Robotics club');
  });
}
