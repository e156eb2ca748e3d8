import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createStorage } from '../support/startServices';
import { changeAppState, setDeviceLanguages } from './support/device';
import { advanceTime, enterText, pressButton, pressTestId, renderApp } from './support/driver';

describe('the phone entry point', () => {
  async function launchApp() {
    render(<App />);
    await advanceTime(0);
  }

  beforeEach(() => AsyncStorage.clear());

  it('starts with the bundled dataset and no records', async () => {
    await launchApp();
    expect(screen.getByText('Enter your answers to see an estimate.')).toBeOnTheScreen();

    await pressTestId('tab-search');

    expect(screen.getByTestId('result-count')).toHaveTextContent('9,309 results');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('keeps a saved set in AsyncStorage across a restart', async () => {
    await launchApp();
    enterText('turkish-correct', '17');
    await pressTestId('save-set');
    await pressTestId('confirm-save');

    screen.unmount();
    await launchApp();
    await pressButton(/^Mock 1/);

    expect(screen.getByTestId('turkish-correct')).toHaveDisplayValue('17');
    expect(await AsyncStorage.getAllKeys()).toEqual(['resultSets']);
  });
});

describe('the language', () => {
  it.each([
    [['tr', 'en'], 'Listem', '16,67'],
    [['en', 'tr'], 'My List', '16.67'],
    [['de', 'tr'], 'Listem', '16,67'],
    [['de'], 'My List', '16.67'],
  ])('of a device set to %j gives "%s" and %s', async (deviceTags, expectedLabel, expectedNet) => {
    setDeviceLanguages(deviceTags);
    await renderApp();

    enterText('turkish-correct', '17');
    enterText('turkish-wrong', '1');

    expect(screen.getByTestId('tab-list')).toHaveAccessibleName(expectedLabel);
    expect(screen.getByTestId('turkish-net')).toHaveTextContent(expectedNet);
  });

  it.each([
    ['system', 'Listem'],
    ['en', 'My List'],
  ] as const)(
    'setting %s gives "%s" after the device changes to Turkish',
    async (language, expectedLabel) => {
      await renderApp(createStorage({ settings: { ...DEFAULT_SETTINGS, language } }));

      setDeviceLanguages(['tr']);
      await changeAppState('active');

      expect(screen.getByTestId('tab-list')).toHaveAccessibleName(expectedLabel);
    },
  );
});
