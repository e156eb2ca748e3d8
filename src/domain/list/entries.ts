/** Pure operations on the list entries, which are kept in position order. */
import clamp from 'lodash-es/clamp';
import pick from 'lodash-es/pick';
import { insertItem } from '../../utils/arrays';
import type { School } from '../dataset/types';
import { RuleViolationError } from '../errors';
import { MAX_ENTRY_COUNT, type ListEntry } from './types';

const SNAPSHOT_KEYS = [
  'name',
  'cityName',
  'district',
  'type',
  'admission',
  'field',
  'track',
  'language',
  'hasPrepYear',
  'gender',
] as const;

function renumberEntries(entries: ListEntry[]): ListEntry[] {
  return entries.map((entry, index) => ({ ...entry, position: index + 1 }));
}

function insertEntry(entries: ListEntry[], entry: ListEntry): ListEntry[] {
  if (entries.some(other => other.schoolId === entry.schoolId)) {
    throw new RuleViolationError('duplicateEntry');
  }
  if (entries.length >= MAX_ENTRY_COUNT) {
    throw new RuleViolationError('entryLimit');
  }
  return renumberEntries(insertItem(entries, clamp(entry.position - 1, 0, entries.length), entry));
}

export function appendEntry(
  entries: ListEntry[],
  entryId: string,
  school: School,
  timestamp: string,
): ListEntry[] {
  return insertEntry(entries, {
    id: entryId,
    schoolId: school.id,
    position: entries.length + 1,
    note: '',
    familyOpinion: 'none',
    familyNote: '',
    addedAt: timestamp,
    schoolSnapshot: pick(school, SNAPSHOT_KEYS),
  });
}

export function removeEntry(entries: ListEntry[], entryId: string): ListEntry[] {
  return renumberEntries(entries.filter(entry => entry.id !== entryId));
}

export function moveEntry(entries: ListEntry[], entryId: string, offset: number): ListEntry[] {
  const entry = entries.find(({ id }) => id === entryId);
  return entry
    ? insertEntry(removeEntry(entries, entryId), { ...entry, position: entry.position + offset })
    : entries;
}

/**
 * Puts `removedEntry` back at its position. If its school was added again since the removal, the
 * newer entry keeps its id and its annotations, and `removedEntry` fills in the blank ones.
 */
export function restoreEntry(entries: ListEntry[], removedEntry: ListEntry): ListEntry[] {
  const newerEntry = entries.find(entry => entry.schoolId === removedEntry.schoolId);
  if (!newerEntry) {
    return insertEntry(entries, removedEntry);
  }
  return insertEntry(removeEntry(entries, newerEntry.id), {
    ...removedEntry,
    id: newerEntry.id,
    note: newerEntry.note || removedEntry.note,
    familyNote: newerEntry.familyNote || removedEntry.familyNote,
    familyOpinion:
      newerEntry.familyOpinion === 'none' ? removedEntry.familyOpinion : newerEntry.familyOpinion,
  });
}
