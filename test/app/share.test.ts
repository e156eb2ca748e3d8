import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { MemoryStorage } from '../support/MemoryStorage';
import { SCHOOL_IDS } from '../support/records';
import { getAnnouncements } from './support/device';
import { pressButton, pressLabel, renderList } from './support/driver';
import { getOverlayTitles } from './support/elements';

const share = jest.spyOn(Share, 'share');
let storage: MemoryStorage;

beforeEach(async () => {
  share.mockResolvedValue({ action: Share.sharedAction });
  storage = await renderList([SCHOOL_IDS.target], [{ note: 'Robotics club' }]);
  await pressButton('Share list');
});

describe('sharing', () => {
  it("passes the previewed text to React Native's Share", async () => {
    const message = screen.getByTestId('share-preview').props.children;

    await pressButton('Share');

    expect(message).toContain('1. Gazi Anadolu Lisesi');
    expect(share.mock.calls).toEqual([[{ message }]]);
  });

  it('includes notes only after they are switched on', async () => {
    await pressButton('Share');
    await pressLabel('Notes and tags');
    await pressButton('Share');

    expect(share.mock.calls.map(([{ message }]) => message?.includes('Robotics club'))).toEqual([
      false,
      true,
    ]);
  });

  it('does nothing when the system sheet is dismissed', async () => {
    const getState = () => ({
      storedValues: { ...storage.values },
      announcements: getAnnouncements(),
      overlayTitles: getOverlayTitles(),
    });
    const initialState = getState();
    share.mockResolvedValue({ action: Share.dismissedAction });

    await pressButton('Share');

    expect(share).toHaveBeenCalledTimes(1);
    expect(getState()).toEqual(initialState);
  });

  it('reports a system sheet that fails to open', async () => {
    share.mockRejectedValue(new Error('No activity'));

    await pressButton('Share');

    expect(getAnnouncements()).toContain('Couldn’t open the share sheet. Try again.');
  });
});
