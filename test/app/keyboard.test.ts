import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { setDeviceLanguages, showKeyboard } from './support/device';
import { pressButton, pressLabel, pressTestId, renderApp } from './support/driver';
import { sumAncestorPadding } from './support/elements';

const ANSWER_INPUT_IDS = [
  'turkish',
  'mathematics',
  'science',
  'history',
  'religion',
  'english',
].flatMap(subject => [`${subject}-correct`, `${subject}-wrong`]);

/** Returns the testID of the input that receives the focus, or null if none does. */
function pressReturnKey(testId: string) {
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  fireEvent(screen.getByTestId(testId), 'submitEditing');
  const [focusedInput] = focus.mock.contexts as TextInput[];
  return focusedInput?.props.testID ?? null;
}

describe('the answer inputs', () => {
  beforeEach(() => renderApp());

  it('use a number pad with a return key, and select their text on focus', () => {
    const inputs = ANSWER_INPUT_IDS.map(testId => screen.getByTestId(testId).props);

    expect(inputs).toMatchObject(Array(12).fill({ inputMode: 'numeric', selectTextOnFocus: true }));
    expect(inputs.map(input => input.returnKeyType)).toEqual([...Array(11).fill('next'), 'done']);
  });

  it('pass the focus in reading order', () => {
    expect(ANSWER_INPUT_IDS.map(pressReturnKey)).toEqual([...ANSWER_INPUT_IDS.slice(1), null]);
  });

  it('skip an exempt subject', async () => {
    await pressButton('How this is estimated');
    await pressLabel('Exempt from Religious Culture');
    await pressButton('Close');

    expect(pressReturnKey('history-wrong')).toBe('english-correct');
  });
});

describe('a sheet', () => {
  beforeEach(() => renderApp());

  it('makes room for the keyboard', async () => {
    await pressTestId('official-open');

    await showKeyboard(336);

    expect(
      sumAncestorPadding(screen.getByTestId('official-save'), 'paddingBottom'),
    ).toBeGreaterThanOrEqual(336);
  });

  it('dismisses the keyboard of the screen below it', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('How this is estimated');

    expect(dismiss).toHaveBeenCalled();
  });

  it('passes the focus from the official score to the percentile, which ends the entry', async () => {
    await pressTestId('official-open');

    expect(pressReturnKey('official-score')).toBe('official-percentile');
    expect(screen.getByTestId('official-percentile')).toHaveProp('returnKeyType', 'done');
  });

  it.each(['Min', 'Max'])(
    'gives the range field %s a decimal pad with a return key',
    async label => {
      await pressTestId('tab-search');
      await pressButton('Score');

      expect(screen.getByLabelText(label).props).toMatchObject({
        inputMode: 'decimal',
        returnKeyType: expect.stringMatching(/next|done/),
      });
    },
  );
});

describe("the button above iOS's number pad", () => {
  it('is labelled in the app language, because the default label is always English', async () => {
    setDeviceLanguages(['tr']);

    await renderApp();

    expect(screen.getByTestId('turkish-correct')).toHaveProp(
      'inputAccessoryViewButtonLabel',
      expect.stringMatching(/Sonraki|İleri/),
    );
    expect(screen.getByTestId('english-wrong')).toHaveProp(
      'inputAccessoryViewButtonLabel',
      'Tamam',
    );
  });
});
