import type { SchoolIdentity } from '../dataset/types';

export const MAX_ENTRY_COUNT = 20;
export const MAX_TAG_COUNT = 50;
export const MAX_TAG_NAME_LENGTH = 24;
export const MAX_NOTE_LENGTHS = { note: 2000, familyNote: 1000 } as const;

export const FAMILY_OPINIONS = ['agree', 'unsure', 'against', 'none'] as const;
export type FamilyOpinion = (typeof FAMILY_OPINIONS)[number];
export type NoteKind = keyof typeof MAX_NOTE_LENGTHS;

/** The fields of an entry that the user edits. */
export interface EntryAnnotations {
  note: string;
  familyOpinion: FamilyOpinion;
  familyNote: string;
}

export interface ListEntry extends EntryAnnotations {
  id: string;
  schoolId: string;
  /** Contiguous from 1, and equal to the array index plus one. */
  position: number;
  addedAt: string;
  /** Identifies the school after a dataset update has dropped `schoolId`. */
  schoolSnapshot: SchoolIdentity;
}

export interface Tag {
  id: string;
  name: string;
  color: string;
}

export interface ListEntryTag {
  entryId: string;
  tagId: string;
}

/** What Undo needs to restore a removed entry. */
export interface EntryRemoval {
  entry: ListEntry;
  tagIds: string[];
}
