import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../store/ServicesContext';
import { useRunAction } from '../feedback/useRunAction';

/** Saves note drafts when the app leaves the foreground, and retries failed ones when it returns. */
export function useSaveNotesOnAppStateChange(): void {
  const { noteDraftStore } = useServices();
  const runAction = useRunAction();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      runAction(() => noteDraftStore.saveDrafts()),
    );
    return () => subscription.remove();
  }, [noteDraftStore, runAction]);
}
