import { screen } from '@testing-library/react-native';
import { MemoryStorage } from '../support/MemoryStorage';
import { miniDataset } from '../support/miniDataset';
import { createAnswerSet, createEntries, SCHOOL_IDS } from '../support/records';
import { createStorage } from '../support/startServices';
import { getAnnouncements } from './support/device';
import {
  enterText,
  getListedSchoolIds,
  pressButton,
  pressTestId,
  renderApp,
} from './support/driver';

const { reach, nineYears } = SCHOOL_IDS;
const listEntries = createEntries([reach]);

describe('after a failed read of the list', () => {
  let storage: MemoryStorage;

  async function addSchool() {
    await pressTestId('tab-search');
    await pressTestId(`add-${nineYears}`);
    await pressTestId('tab-list');
  }

  beforeEach(async () => {
    storage = createStorage({
      listEntries,
      resultSets: [createAnswerSet({}, '20/0 20/0 20/0 10/0 10/0 10/0')],
    });
    storage.failCalls('get', 'listEntries');
    await renderApp(storage);
    await pressTestId('tab-list');
  });

  it('My List reports the problem instead of an empty list', () => {
    expect(screen.getByText('Couldn’t open: your list')).toBeOnTheScreen();
    expect(screen.queryByText('Add schools from Search.')).toBeNull();
  });

  it('adding a school is refused and the old list survives', async () => {
    await addSchool();

    expect(screen.getByText(/^Not saved, because your list/)).toBeOnTheScreen();
    expect(storage.readData('listEntries')).toEqual(listEntries);
  });

  it('adding a school extends the old list once reads succeed', async () => {
    storage.clearFailures();

    await addSchool();

    expect(getListedSchoolIds()).toEqual([reach, nineYears]);
  });

  it('a retry shows the list', async () => {
    storage.clearFailures();

    await pressButton('Try again');

    expect(getListedSchoolIds()).toEqual([reach]);
  });

  it('starting afresh asks first, then removes only the list', async () => {
    await pressButton('Start afresh');
    expect(storage.readData('listEntries')).toEqual(listEntries);

    await pressButton('Delete and start afresh');

    expect(Object.keys(storage.values)).toEqual(['resultSets']);
  });
});

describe('after a failed write of a set', () => {
  it('the form is kept, so that a retry saves it', async () => {
    const storage = await renderApp();
    enterText('turkish-correct', '17');
    await pressTestId('save-set');
    enterText('set-label', 'Real exam');
    storage.failCalls('set');
    await pressTestId('confirm-save');
    expect(getAnnouncements()).toContainEqual(expect.stringMatching(/^Couldn’t save/));

    storage.clearFailures();
    await pressTestId('confirm-save');

    expect(storage.readData('resultSets')).toMatchObject([
      { label: 'Real exam', answers: { turkish: { correct: 17 } } },
    ]);
  });
});

describe('after a render error', () => {
  let consoleError: jest.SpyInstance;

  beforeEach(() => {
    // React logs every error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => consoleError.mockRestore());

  it('the error boundary leads back to the start with the records intact', async () => {
    // Settings throws when it formats this date.
    const dataset = { ...miniDataset, meta: { ...miniDataset.meta, builtAt: 'invalid' } };
    await renderApp(createStorage({ resultSets: [createAnswerSet()] }), dataset);
    await pressTestId('tab-settings');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Back to the start');

    expect(screen.getByTestId('tab-calculate')).toBeSelected();
    expect(screen.getByText('Mock 1')).toBeOnTheScreen();
  });
});
