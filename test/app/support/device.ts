import { act } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, DeviceEventEmitter, useColorScheme } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { findBestLanguageTag } from 'react-native-localize';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { ColorScheme } from '../../../src/constants/colors';

export const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };
export const INSETS = { top: 59, bottom: 34, left: 3, right: 5 };

/** Sets the preferred languages of the device, most preferred first. */
export function setDeviceLanguages(deviceTags: string[]) {
  jest.mocked(findBestLanguageTag).mockImplementation(appTags => {
    const languageTag = deviceTags.find(tag => appTags.includes(tag));
    return languageTag ? { languageTag, isRTL: false } : undefined;
  });
}

export function setDeviceColorScheme(scheme: ColorScheme) {
  jest.mocked(useColorScheme).mockReturnValue(scheme);
}

export async function showKeyboard(height: number) {
  await act(async () => DeviceEventEmitter.emit('keyboard.keyboardWillShow', { height }));
}

export function resetDevice() {
  Object.assign(initialWindowMetrics!, { frame: WINDOW_FRAME, insets: INSETS });
  setDeviceLanguages(['en']);
  setDeviceColorScheme('light');
  jest
    .mocked(KeyboardEvents.addListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`keyboard.${type}`, listener),
    );
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`appState.${type}`, listener),
    );
}

export async function changeAppState(state: 'active' | 'inactive' | 'background') {
  await act(async () => DeviceEventEmitter.emit('appState.change', state));
}

/** Everything that the screen reader was asked to speak in this test. */
export function getAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.map(([message]) => message);
}
