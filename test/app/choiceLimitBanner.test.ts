import { screen } from '@testing-library/react-native';
import { catalog, createEntries, getExamSchoolIds, SCHOOL_IDS } from '../support/records';
import { createStorage } from '../support/startServices';
import { pressTestId, renderApp } from './support/driver';

async function renderExamChoices(choiceCount: number) {
  const listEntries = createEntries([SCHOOL_IDS.local, ...getExamSchoolIds(choiceCount)]);
  await renderApp(createStorage({ listEntries }), catalog);
  await pressTestId('tab-list');
}

describe('the banner on exam-based choices', () => {
  it('is absent with five', async () => {
    await renderExamChoices(5);

    expect(screen.queryByText(/guide allows/)).toBeNull();
  });

  it.each([
    [6, /more than five/],
    [10, /more than five/],
    [11, /1 over/],
  ])('with %i matches %s', async (choiceCount, expectedText) => {
    await renderExamChoices(choiceCount);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
