import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { performAction, pressButton, pressTestId, renderApp } from './support/driver';
import { getOverlays, getOverlayTitles } from './support/elements';

const isAndroid = Platform.OS === 'android';

/** Android's Back button, or VoiceOver's escape gesture on iOS. */
function requestDismissal() {
  return performAction(() =>
    isAndroid
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : fireEvent(getOverlays().at(-1)!, 'accessibilityEscape'),
  );
}

async function openNestedSheets() {
  await pressTestId('tab-search');
  await pressButton('More');
  await pressButton('City: All');
}

beforeEach(() => renderApp());

describe("the platform's dismissal", () => {
  it('closes nested sheets topmost first', async () => {
    await openNestedSheets();
    expect(getOverlayTitles()).toEqual(['Filters', 'City']);

    await requestDismissal();
    expect(getOverlayTitles()).toEqual(['Filters']);

    await requestDismissal();
    expect(screen.getByTestId('tab-search')).toBeSelected();
  });

  it('cancels a dialog without confirming it', async () => {
    await pressTestId('tab-settings');
    await pressTestId('wipe');

    await requestDismissal();

    expect(screen.getByTestId('tab-settings')).toBeSelected();
    expect(screen.queryByText('All your data is deleted')).toBeNull();
  });

  it('closes a sheet and stays on the stack screen below it', async () => {
    await pressTestId('tab-settings');
    await pressButton(/^Tags/);
    await pressButton('New tag');

    await requestDismissal();

    expect(getOverlayTitles()).toEqual([]);
    expect(screen.getByRole('heading', { name: 'Tags' })).toBeOnTheScreen();
  });
});

describe('a sheet', () => {
  it('registers a Back handler on Android only', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();

    await pressTestId('official-open');

    expect(addEventListener).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  it('returns the Back button to Android once it is closed', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await pressTestId('official-open');
    await requestDismissal();

    await performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(exitApp).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  it('hides the screen and the sheet below it from screen readers', async () => {
    await openNestedSheets();

    expect(screen.getByRole('heading')).toHaveTextContent('City');
  });

  it('is a native modal view, which VoiceOver needs for its escape gesture', async () => {
    await pressTestId('official-open');

    expect(getOverlays()[0]).toHaveProp('accessibilityViewIsModal', true);
  });
});
