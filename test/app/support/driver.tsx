import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppRoot } from '../../../src/AppRoot';
import type { ListEntry } from '../../../src/domain/list/types';
import { shareWithSystemSheet } from '../../../src/services/share';
import { MemoryStorage } from '../../support/MemoryStorage';
import { miniDataset } from '../../support/miniDataset';
import { createEntries } from '../../support/records';
import { createStorage } from '../../support/startServices';

export type HostElement = ReturnType<typeof screen.getByTestId>;

/** Longer than a sheet's closing animation, and shorter than the autosave delay. */
const ANIMATION_MS = 200;

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs `action`, then its storage operations and its animations. */
export async function performAction(action: () => unknown) {
  await act(async () => action());
  await advanceTime(ANIMATION_MS);
}

export async function renderApp(storage = new MemoryStorage(), dataset = miniDataset) {
  render(<AppRoot storage={storage} dataset={dataset} shareText={shareWithSystemSheet} />);
  await advanceTime(ANIMATION_MS);
  return storage;
}

export function pressButton(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  return performAction(() => fireEvent.press(button));
}

export function pressLabel(label: string | RegExp) {
  const element = screen.getByLabelText(label);
  return performAction(() => fireEvent.press(element));
}

export function pressTestId(testId: string) {
  const element = screen.getByTestId(testId);
  return performAction(() => fireEvent.press(element));
}

export function enterText(testId: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testId), text);
}

/** The main pressable area of a Search or My List row. */
export function getRowButton(rowTestId: string) {
  return within(screen.getByTestId(rowTestId)).getAllByRole('button')[0];
}

export function pressRow(rowTestId: string) {
  const button = getRowButton(rowTestId);
  return performAction(() => fireEvent.press(button));
}

export async function openSchool(schoolId: string) {
  await pressTestId('tab-search');
  await pressRow(`school-${schoolId}`);
}

/** Launches the app with `schoolIds` on the list, and opens My List. */
export async function renderList(schoolIds: string[], overrides: Partial<ListEntry>[] = []) {
  const storage = await renderApp(
    createStorage({ listEntries: createEntries(schoolIds, overrides) }),
  );
  await pressTestId('tab-list');
  return storage;
}

export function getListedSchoolIds() {
  return screen.queryAllByTestId(/^entry-s\d+$/).map(row => row.props.testID.replace('entry-', ''));
}
