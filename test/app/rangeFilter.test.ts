import { fireEvent, screen } from '@testing-library/react-native';
import { createAnswerSet } from '../support/records';
import { createStorage } from '../support/startServices';
import { pressButton, pressTestId, renderApp } from './support/driver';

function enterMinimum(text: string) {
  fireEvent.changeText(screen.getByLabelText('Min'), text);
}

beforeEach(async () => {
  await renderApp(createStorage({ resultSets: [createAnswerSet()] }));
  await pressTestId('tab-search');
  await pressButton('362–443');
});

describe.each([
  ['4', 'A score is between 100 and 500.'],
  ['450', 'Min can’t be above max.'],
])('a minimum score of %s', (text, expectedMessage) => {
  it('shows its error only once the field is left, and keeps the results', () => {
    enterMinimum(text);
    expect(screen.queryByText(expectedMessage)).toBeNull();

    fireEvent(screen.getByLabelText('Min'), 'blur');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('5 results', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
