import { SCHOOL_IDS } from '../support/records';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { dragBy } from './support/gestures';

const { target } = SCHOOL_IDS;

const CLOSE_ACTIONS = {
  backdrop: (app: AppDriver) => app.getDialog().tap({ position: { x: 195, y: 8 } }),
  handle: (app: AppDriver) => dragBy(app.page.getByTestId('sheet-handle'), { x: 0, y: 400 }),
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
