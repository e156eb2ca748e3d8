import { fireEvent, screen } from '@testing-library/react-native';
import { createAnswerSet, SCHOOL_IDS } from '../support/records';
import { createStorage } from '../support/startServices';
import { Workspace } from '../unit/data/workspace';
import {
  getRowButton,
  performAction,
  pressButton,
  pressRow,
  pressTestId,
  renderApp,
  renderList,
} from './support/driver';

const { reach, target } = SCHOOL_IDS;

describe('a later year with only quotas and codes', () => {
  const workspace = new Workspace();

  beforeAll(() => workspace.appendRows('year_stats.csv', [`${target},2027,,,180,31001`]));

  beforeEach(async () => {
    await renderApp(createStorage({ resultSets: [createAnswerSet()] }), workspace.buildDataset());
    await pressTestId('tab-search');
  });

  afterAll(() => workspace.removeFiles());

  it("shows in Detail's table, with its preference code", async () => {
    await pressRow(`school-${target}`);

    expect(screen.getByLabelText(/^Year 2027, Base —, Percentile —, Quota 180/)).toBeOnTheScreen();
    expect(screen.getByRole('group', { name: /2027 preference code/ })).toHaveTextContent(/31001/);
  });

  it('is not counted among the years with a cut-off', async () => {
    await pressRow(`school-${target}`);

    expect(screen.getByText(/enough in 3 of 3 years/)).toBeOnTheScreen();
  });

  it('shows in Compare', async () => {
    for (const schoolId of [target, reach]) {
      await performAction(() => fireEvent(getRowButton(`school-${schoolId}`), 'longPress'));
    }
    await pressTestId('open-compare');

    expect(screen.getByLabelText(/^2027, Quota\. Gazi.*: 180; Fahreddin.*: —$/)).toBeOnTheScreen();
  });

  it('leaves the figures and the chip in Search unchanged', () => {
    expect(screen.getByTestId(`school-${target}`)).toHaveTextContent(
      /Target.*413\.40.*7\.79%.*210/,
    );
  });
});

describe('a school that the dataset no longer has', () => {
  beforeEach(() => renderList([target], [{ schoolId: 's999999' }]));

  it('stays on the list with its name and location', () => {
    expect(screen.getByTestId('entry-s999999')).toHaveTextContent(
      /Gazi Anadolu Lisesi.*Küçükçekmece, İstanbul.*School no longer listed/,
    );
  });

  it('can be removed', async () => {
    await pressRow('entry-s999999');
    await pressButton('Remove from list');

    expect(screen.getByText('Add schools from Search.')).toBeOnTheScreen();
  });
});
