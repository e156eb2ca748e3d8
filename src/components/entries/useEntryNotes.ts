import debounce from 'lodash-es/debounce';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { ListEntry, NoteKind } from '../../domain/list/types';
import { useServices } from '../../store/ServicesContext';
import { useRunAction } from '../feedback/useRunAction';

const AUTOSAVE_DELAY_MS = 300;
const AUTOSAVE_MAX_DELAY_MS = 2000;

interface EntryNotes {
  notes: Record<NoteKind, string>;
  /** A write has failed, and `notes` differ from what is stored. */
  hasUnsavedNotes: boolean;
  setNote(kind: NoteKind, text: string): void;
  saveNotes(): void;
}

/** The notes of `entry` as typed. They are saved shortly after each change, and on unmount. */
export function useEntryNotes(entry: ListEntry): EntryNotes {
  const { noteDraftStore } = useServices();
  const runAction = useRunAction();
  const { draftsByEntryId, hasSaveFailed } = useSyncExternalStore(
    noteDraftStore.subscribe,
    noteDraftStore.getSnapshot,
  );
  const draft = draftsByEntryId[entry.id];

  const saveNotes = useCallback(
    () => runAction(() => noteDraftStore.saveDrafts()),
    [noteDraftStore, runAction],
  );
  const scheduleSave = useMemo(
    () => debounce(saveNotes, AUTOSAVE_DELAY_MS, { maxWait: AUTOSAVE_MAX_DELAY_MS }),
    [saveNotes],
  );

  useEffect(() => {
    return () => {
      scheduleSave.flush();
    };
  }, [scheduleSave]);

  return {
    notes: { note: entry.note, familyNote: entry.familyNote, ...draft },
    hasUnsavedNotes: hasSaveFailed && draft !== undefined,
    setNote(kind, text) {
      noteDraftStore.setDraft(entry.id, kind, text);
      scheduleSave();
    },
    saveNotes,
  };
}
