import { createOfficialSet, getExamSchoolIds, SCHOOL_IDS } from '../support/records';
import { ACTIVE_SET_DOCUMENTS } from './support/documents';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';

const { reach, target, safe, talent, longestName: onlyLatestYear } = SCHOOL_IDS;

test('the banner shows for six exam-based choices and not for five', async ({ app }) => {
  const schoolIds = getExamSchoolIds(6);
  const banner = app.getText(
    "You have more than five exam-based choices. Only five could be submitted under the original rule; the 2026 guide allows ten. Check this year's guide.",
  );
  await app.launchWithList([...schoolIds, talent]);
  await expect(banner).toBeVisible();

  await swipeLeft(app.getEntry(schoolIds[0]));

  await expect(banner).toBeHidden();
});

test('from the eleventh exam-based choice the banner counts the excess', async ({ app }) => {
  await app.launchWithList(getExamSchoolIds(11));

  await expect(app.getText(/allows ten exam-based choices, and your list is 1 over/)).toBeVisible();
});

test('each finding names its schools, above the dated submission steps', async ({ app, page }) => {
  await app.launchWithList([safe, reach, talent], ACTIVE_SET_DOCUMENTS);

  await app.tapButton('List check · 3 things to look at');

  await expect(page.getByTestId(/^finding-/)).toHaveText([
    /below a Safe one.*Hacı Bektaş Veli.*Fahreddin Kerim Gökay/,
    /No local choice/,
    /takes its own application.*Alaeddin Yavaşça/,
  ]);
  await expect(app.getText(/^As of the 2026 guide/)).toBeVisible();
});

test('the replay gives the placement in each of five years, and skipped schools', async ({
  app,
  page,
}) => {
  await app.launchWithList([onlyLatestYear, reach, target], {
    resultSets: [createOfficialSet({ score: 414, percentile: 7.7 })],
  });

  await app.tapButton(/^List check/);

  await expect(page.getByTestId(/^replay-/)).toHaveText([
    /^2026.*Gazi/,
    /^2025.*Gazi/,
    /^2024.*Gazi/,
    /^2023.*No exam-based place/,
    /^2022.*Gazi/,
  ]);
  await expect(page.getByTestId('replay-2025')).toHaveText(/lack of figures.*GUHEM/s);
  await expect(page.getByTestId('replay-2026')).not.toContainText('lack of figures');
});
