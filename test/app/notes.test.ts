import { fireEvent, screen } from '@testing-library/react-native';
import { MemoryStorage } from '../support/MemoryStorage';
import { SCHOOL_IDS } from '../support/records';
import { changeAppState, getAnnouncements } from './support/device';
import { advanceTime, enterText, pressButton, pressRow, renderList } from './support/driver';

const { target } = SCHOOL_IDS;
const NOTE = 'Open day 🏫\nAsk about the bus';
let storage: MemoryStorage;

function getStoredNote() {
  return storage.readData('listEntries')![0].note;
}

beforeEach(async () => {
  storage = await renderList([target]);
  await pressRow(`entry-${target}`);
  enterText('entry-note', NOTE);
});

describe('a typed note', () => {
  it('is saved without any further action', async () => {
    await advanceTime(1000);

    expect(getStoredNote()).toBe(NOTE);
  });

  it.each(['inactive', 'background'] as const)(
    'is saved at once in the app state %s',
    async state => {
      await advanceTime(0);
      expect(getStoredNote()).toBe('');

      await changeAppState(state);

      expect(getStoredNote()).toBe(NOTE);
    },
  );

  it('is restored by Undo when the entry is removed before the autosave', async () => {
    await pressButton('Remove from list');
    await pressButton('Undo');

    expect(getStoredNote()).toBe(NOTE);
  });
});

describe('a paste', () => {
  it.each([
    ['My note', 2000, /limit of 2,000/],
    ['Family note', 1000, /limit of 1,000/],
  ])(
    'into "%s" past %i characters is refused with a message',
    (label, maxLength, expectedMessage) => {
      const input = screen.getByLabelText(label);
      fireEvent.changeText(input, 'a'.repeat(maxLength));

      fireEvent.changeText(input, 'b'.repeat(maxLength + 1));

      expect(input).toHaveDisplayValue('a'.repeat(maxLength));
      expect(input).not.toHaveProp('maxLength');
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});

describe('when the write fails', () => {
  beforeEach(() => storage.failCalls('set'));

  it('the sheet keeps the text and a toast appears', async () => {
    await pressButton('Done');

    expect(screen.getByTestId('entry-note')).toHaveDisplayValue(NOTE, { normalizer: text => text });
    expect(screen.getByText(/^Couldn’t save/, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(getAnnouncements()).toContainEqual(expect.stringMatching(/^Couldn’t save/));
  });

  it('the note outlives the sheet and is saved when the app returns', async () => {
    await pressButton('Close');
    await changeAppState('background');
    storage.clearFailures();

    await changeAppState('active');

    expect(getStoredNote()).toBe(NOTE);
  });
});
