import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { MemoryStorage } from '../support/MemoryStorage';
import { createAnswerSet, createEntries, SCHOOL_IDS } from '../support/records';
import { createStorage } from '../support/startServices';
import { createTags } from '../support/tagRecords';
import { changeAppState, getAnnouncements } from './support/device';
import {
  advanceTime,
  enterText,
  getListedSchoolIds,
  getRowButton,
  performAction,
  pressButton,
  pressRow,
  pressTestId,
  renderApp,
} from './support/driver';

const { target } = SCHOOL_IDS;
let storage: MemoryStorage;

async function deleteAllData() {
  await pressTestId('tab-settings');
  await pressTestId('wipe');
  await pressTestId('confirm-wipe');
}

async function typeNote() {
  await pressTestId('tab-list');
  await pressRow(`entry-${target}`);
  enterText('entry-note', 'Private');
}

beforeEach(async () => {
  storage = await renderApp(
    createStorage({
      resultSets: [createAnswerSet()],
      listEntries: createEntries([target]),
      tags: createTags(['near']),
      entryTags: [{ entryId: target, tagId: 'near' }],
      settings: { ...DEFAULT_SETTINGS, searchLocations: { cityCodes: [34], districts: [] } },
    }),
  );
});

describe('Delete all my data', () => {
  it('removes every key', async () => {
    await deleteAllData();

    expect(storage.values).toEqual({});
    expect(screen.getByText('All your data is deleted')).toBeOnTheScreen();
  });

  it('clears the answer form', async () => {
    enterText('turkish-correct', '17');

    await deleteAllData();
    await pressTestId('tab-calculate');

    expect(screen.getByTestId('turkish-correct')).toHaveDisplayValue('');
  });

  it('clears the filters and the comparison, and keeps the schools', async () => {
    await pressTestId('tab-search');
    enterText('search-text', 'gazi');
    await performAction(() => fireEvent(getRowButton(`school-${target}`), 'longPress'));
    expect(screen.getByText('Pick another school to compare')).toBeOnTheScreen();

    await deleteAllData();
    await pressTestId('tab-search');

    expect(screen.getByTestId('result-count')).toHaveTextContent('13 results');
    expect(screen.queryByText('Pick another school to compare')).toBeNull();
  });

  it('cancels a pending Undo', async () => {
    await typeNote();
    await pressButton('Remove from list');
    expect(screen.getByLabelText('Undo')).toBeOnTheScreen();

    await deleteAllData();
    await pressTestId('tab-list');

    expect(screen.queryByLabelText('Undo')).toBeNull();
  });

  it('cancels a pending autosave', async () => {
    storage.failCalls('set');
    await typeNote();
    await pressButton('Close');
    storage.clearFailures();

    await deleteAllData();
    await changeAppState('background');
    await advanceTime(3000);

    expect(storage.values).toEqual({});
  });

  it('names and still shows what remains when it fails part-way', async () => {
    storage.failCalls('remove', 'listEntries');

    await deleteAllData();
    await pressTestId('tab-list');

    expect(screen.getByText('Couldn’t delete: your list. Try again.')).toBeOnTheScreen();
    expect(getAnnouncements()).not.toContain('All your data is deleted');
    expect(Object.keys(storage.values)).toEqual(['listEntries']);
    expect(getListedSchoolIds()).toEqual([target]);
  });
});
