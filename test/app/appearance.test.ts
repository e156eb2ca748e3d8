import { readdirSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { SCHOOL_IDS } from '../support/records';
import { createSampleDocuments } from '../support/sampleDocuments';
import { createStorage } from '../support/startServices';
import { INSETS, setDeviceColorScheme, WINDOW_FRAME } from './support/device';
import { openSchool, pressButton, pressLabel, pressTestId, renderApp } from './support/driver';
import { findHostElements, getStyle, sumAncestorPadding } from './support/elements';

const FONT_NAMES = readdirSync(path.join(__dirname, '../../src/assets/fonts')).map(
  fileName => path.parse(fileName).name,
);

describe('safe-area insets', () => {
  beforeEach(() => renderApp());

  it.each([
    ['calculate', 'Calculate'],
    ['search', 'Search'],
    ['list', 'My List'],
    ['settings', 'Settings'],
  ])('keep the %s tab below the status bar', async (tab, name) => {
    await pressTestId(`tab-${tab}`);

    expect(
      sumAncestorPadding(screen.getByRole('heading', { name }), 'paddingTop'),
    ).toBeGreaterThanOrEqual(INSETS.top);
  });

  it('pad the tab bar for the home bar, and not the screen above it', () => {
    expect(sumAncestorPadding(screen.getByTestId('tab-list'), 'paddingBottom')).toBe(INSETS.bottom);
    expect(sumAncestorPadding(screen.getByTestId('save-set'), 'paddingBottom')).toBe(0);
  });

  it('pad all four sides of a stack screen', async () => {
    await pressTestId('tab-settings');
    await pressButton('Sources and limits');

    const backButton = screen.getByRole('button', { name: 'Back' });
    const paddings = ['Top', 'Bottom', 'Left', 'Right'].map(side =>
      sumAncestorPadding(backButton, `padding${side}`),
    );
    expect(paddings).toEqual([INSETS.top, INSETS.bottom, INSETS.left, INSETS.right]);
  });

  it("keep School Detail's buttons above the home bar", async () => {
    await openSchool(SCHOOL_IDS.nineYears);

    expect(
      sumAncestorPadding(screen.getByLabelText('Add to list'), 'paddingBottom'),
    ).toBeGreaterThanOrEqual(INSETS.bottom);
  });

  it('keep a sheet between the status bar and the home bar', async () => {
    await pressTestId('official-open');

    const { paddingBottom, maxHeight } = getStyle(screen.getByTestId('sheet-content'));
    expect(paddingBottom).toBeGreaterThanOrEqual(INSETS.bottom);
    expect(maxHeight).toBeLessThanOrEqual(WINDOW_FRAME.height - INSETS.top);
  });
});

describe('the status bar', () => {
  function getBarStyle() {
    return screen.UNSAFE_getByType(StatusBar).props.barStyle;
  }

  it.each([
    ['light', 'system', 'dark-content'],
    ['dark', 'system', 'light-content'],
    ['dark', 'light', 'dark-content'],
  ] as const)(
    'on a %s device with appearance=%s is %s',
    async (deviceScheme, appearance, expectedStyle) => {
      setDeviceColorScheme(deviceScheme);

      await renderApp(createStorage({ settings: { ...DEFAULT_SETTINGS, appearance } }));

      expect(getBarStyle()).toBe(expectedStyle);
    },
  );

  it('follows a change in Settings', async () => {
    await renderApp();
    await pressTestId('tab-settings');

    await pressLabel('Dark');

    expect(getBarStyle()).toBe('light-content');
  });
});

describe('text', () => {
  it('selects its weight by font file name and never by fontWeight', async () => {
    await renderApp(createStorage(createSampleDocuments('en')));
    await pressTestId('tab-list');
    await pressTestId('tab-settings');
    await openSchool(SCHOOL_IDS.target);

    // Icons are Text elements too, and are marked aria-hidden.
    const styles = findHostElements(
      ({ type, props }) => ['Text', 'TextInput'].includes(String(type)) && !props['aria-hidden'],
    ).map(getStyle);

    expect(FONT_NAMES).toEqual(
      expect.arrayContaining([...new Set(styles.map(style => style.fontFamily))]),
    );
    expect(new Set(styles.map(style => style.fontWeight))).toEqual(new Set([undefined]));
  });
});
