import { fireEvent, screen } from '@testing-library/react-native';
import { createAnswerSet, SCHOOL_IDS } from '../support/records';
import { createStorage } from '../support/startServices';
import { getAnnouncements } from './support/device';
import {
  advanceTime,
  enterText,
  getListedSchoolIds,
  getRowButton,
  performAction,
  pressButton,
  pressTestId,
  renderApp,
  renderList,
  type HostElement,
} from './support/driver';

const { reach, target, safe, nineYears, nineYearsSibling } = SCHOOL_IDS;

function getActions(element: HostElement): { name: string; label: string }[] {
  return element.props.accessibilityActions;
}

function selectAction(element: HostElement, label: string) {
  const { name } = getActions(element).find(action => action.label === label)!;
  return performAction(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } }),
  );
}

describe('announcements', () => {
  beforeEach(() => renderApp());

  it('include the error of an answer row', () => {
    enterText('mathematics-correct', '15');
    enterText('mathematics-wrong', '7');

    expect(getAnnouncements()).toEqual(['Correct + wrong can be at most 20.']);
  });

  it("include a sheet's title and the error of its field", async () => {
    await pressTestId('official-open');
    enterText('official-score', '501');
    await pressTestId('official-save');

    expect(getAnnouncements()).toEqual(['Official result', 'A score is between 100 and 500.']);
  });

  it('include the result count and every toast', async () => {
    await pressTestId('tab-search');
    await pressTestId(`add-${nineYears}`);
    await pressTestId(`add-${nineYears}`);

    expect(getAnnouncements()).toEqual([
      '13 results',
      'Added to your list',
      'Already on your list',
    ]);
  });
});

describe('the alternative to a long press', () => {
  it('adds a Search row to the comparison', async () => {
    await renderApp();
    await pressTestId('tab-search');

    await selectAction(getRowButton(`school-${nineYears}`), 'Add to comparison');
    await selectAction(getRowButton(`school-${nineYearsSibling}`), 'Add to comparison');

    expect(screen.getByTestId('open-compare')).toBeOnTheScreen();
    expect(getAnnouncements()).toContain('2 of 4 selected');
  });
});

describe('the alternative to a drag', () => {
  const getHandles = () => screen.getAllByLabelText(/^Reorder:/);

  beforeEach(() => renderList([reach, target, safe]));

  it.each([
    ['Move up', [target, reach, safe], 'Choice 1'],
    ['Move down', [reach, safe, target], 'Choice 3'],
  ])(
    '"%s" moves the entry and announces its position',
    async (label, expectedOrder, expectedAnnouncement) => {
      await selectAction(getHandles()[1], label);

      expect(getListedSchoolIds()).toEqual(expectedOrder);
      expect(getAnnouncements()).toContain(expectedAnnouncement);
    },
  );

  it('offers no move past either end', () => {
    const labels = getHandles().map(handle => getActions(handle).map(action => action.label));

    expect(labels).toEqual([['Move down'], ['Move up', 'Move down'], ['Move up']]);
  });
});

describe('the alternative to swiping an entry', () => {
  beforeEach(async () => {
    await renderList([reach, target, safe]);
    await selectAction(getRowButton(`entry-${target}`), 'Remove from list');
  });

  it('removes the entry and announces that', () => {
    expect(getListedSchoolIds()).toEqual([reach, safe]);
    expect(getAnnouncements()).toContain('Removed from your list');
  });

  it('can be undone within five seconds', async () => {
    await advanceTime(4500);
    await pressButton('Undo');

    expect(getListedSchoolIds()).toEqual([reach, target, safe]);
  });

  it('offers no Undo after five seconds', async () => {
    await advanceTime(5000);

    expect(screen.queryByLabelText('Undo')).toBeNull();
  });
});

describe('the alternative to swiping a saved set', () => {
  it('deletes it from its menu', async () => {
    await renderApp(createStorage({ resultSets: [createAnswerSet()] }));

    await pressButton('Options: Mock 1');
    await pressButton('Delete');

    expect(screen.queryByText('Mock 1')).toBeNull();
    expect(getAnnouncements()).toContain('Deleted “Mock 1”');
  });
});
