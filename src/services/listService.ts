import intersection from 'lodash-es/intersection';
import union from 'lodash-es/union';
import uuid from 'react-native-uuid';
import type { School } from '../domain/dataset/types';
import { appendEntry, moveEntry, removeEntry, restoreEntry } from '../domain/list/entries';
import { getLinkedTagIds } from '../domain/list/tags';
import type { EntryAnnotations, EntryRemoval } from '../domain/list/types';
import { pruneOrphanLinks, updateLinkedTags } from './entryTagLinks';
import type { DocumentStore } from './storage/DocumentStore';

export interface ListService {
  addSchool(school: School): Promise<void>;
  annotateEntry(entryId: string, changes: Partial<EntryAnnotations>): Promise<void>;
  /** A negative `offset` moves the entry towards position 1. */
  moveEntry(entryId: string, offset: number): Promise<void>;
  /** Resolves to null if no entry has `entryId`. */
  removeEntry(entryId: string): Promise<EntryRemoval | null>;
  restoreEntry(removal: EntryRemoval): Promise<void>;
}

export function createListService(store: DocumentStore): ListService {
  return {
    addSchool: school =>
      store.updateDocument('listEntries', entries =>
        appendEntry(entries, uuid.v4(), school, new Date().toISOString()),
      ),

    annotateEntry: (entryId, changes) =>
      store.updateDocument('listEntries', entries =>
        entries.map(entry => (entry.id === entryId ? { ...entry, ...changes } : entry)),
      ),

    moveEntry: (entryId, offset) =>
      store.updateDocument('listEntries', entries => moveEntry(entries, entryId, offset)),

    removeEntry: entryId =>
      store.runExclusive(async access => {
        const entries = await access.read('listEntries');
        const entry = entries.find(({ id }) => id === entryId);
        if (!entry) {
          return null;
        }
        // Reads the snapshot, so that unreadable links do not block the removal.
        const tagIds = getLinkedTagIds(store.getSnapshot().entryTags, entryId);
        await access.write('listEntries', removeEntry(entries, entryId));
        // Unreadable links are missing from `tagIds`, so they must stay stored for Undo.
        if (tagIds.length > 0) {
          await pruneOrphanLinks(access);
        }
        return { entry, tagIds };
      }),

    restoreEntry: ({ entry, tagIds }) =>
      store.runExclusive(async access => {
        const entries = restoreEntry(await access.read('listEntries'), entry);
        const restoredEntry = entries.find(({ schoolId }) => schoolId === entry.schoolId) ?? entry;
        const existingTagIds = store.getSnapshot().tags.map(tag => tag.id);
        const restoredTagIds = intersection(tagIds, existingTagIds);
        // Links are written first, so that the entry never reappears without its tags.
        if (restoredTagIds.length > 0) {
          await updateLinkedTags(access, restoredEntry.id, ids => union(ids, restoredTagIds));
        }
        await access.write('listEntries', entries);
      }),
  };
}
