import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRunAction } from '../../../components/feedback/useRunAction';
import type { Undo } from '../../../components/feedback/useUndo';
import type { ListEntry } from '../../../domain/list/types';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

/** Each action resolves to whether it was stored. */
export interface ListActions {
  moveEntry(entry: ListEntry, offset: number): Promise<boolean>;
  removeEntry(entry: ListEntry): Promise<boolean>;
}

export function useListActions(offerUndo: Undo['offerUndo']): ListActions {
  const { listService, noteDraftStore } = useServices();
  const { list } = useTranslation().strings;
  const runAction = useRunAction();

  return useMemo(
    () => ({
      moveEntry: (entry, offset) =>
        runAction(async () => {
          await listService.moveEntry(entry.id, offset);
          AccessibilityInfo.announceForAccessibility(list.choice(entry.position + offset));
        }),
      removeEntry: entry =>
        runAction(async () => {
          // Undo restores the stored entry, which must therefore include the latest notes.
          await noteDraftStore.saveDrafts();
          const removal = await listService.removeEntry(entry.id);
          if (removal) {
            offerUndo({ message: list.removed, revert: () => listService.restoreEntry(removal) });
          }
        }),
    }),
    [list, listService, noteDraftStore, offerUndo, runAction],
  );
}
