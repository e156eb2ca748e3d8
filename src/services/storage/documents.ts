import * as v from 'valibot';
import type { ListEntry, ListEntryTag, Tag } from '../../domain/list/types';
import type { ResultSet } from '../../domain/resultSets/types';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { ParseResult } from '../../utils/parseResult';
import type { KeyValueStorage } from './keyValueStorage';
import {
  entryTagsSchema,
  listEntriesSchema,
  resultSetsSchema,
  settingsSchema,
  tagsSchema,
} from './schemas';

export const FORMAT_VERSION = 1;

/** Everything that the user stores, by storage key. */
export interface Documents {
  resultSets: ResultSet[];
  listEntries: ListEntry[];
  tags: Tag[];
  entryTags: ListEntryTag[];
  settings: Settings;
}

export type DocumentKey = keyof Documents;
export type DocumentProblem = 'readFailed' | 'invalid' | 'newerVersion';

export const EMPTY_DOCUMENTS: Documents = {
  resultSets: [],
  listEntries: [],
  tags: [],
  entryTags: [],
  settings: DEFAULT_SETTINGS,
};

export const DOCUMENT_KEYS = Object.keys(EMPTY_DOCUMENTS) as DocumentKey[];

const SCHEMAS: { [Key in DocumentKey]: v.GenericSchema<Documents[Key]> } = {
  resultSets: resultSetsSchema,
  listEntries: listEntriesSchema,
  tags: tagsSchema,
  entryTags: entryTagsSchema,
  settings: settingsSchema,
};

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
    data: v.optional(v.unknown()),
  }),
);

export async function readDocument<Key extends DocumentKey>(
  storage: KeyValueStorage,
  key: Key,
): Promise<ParseResult<Documents[Key], DocumentProblem>> {
  let json: string | null;
  try {
    json = await storage.get(key);
  } catch {
    return { value: null, error: 'readFailed' };
  }
  if (json === null) {
    return { value: EMPTY_DOCUMENTS[key], error: null };
  }
  const envelope = v.safeParse(envelopeSchema, json);
  if (!envelope.success) {
    return { value: null, error: 'invalid' };
  }
  if (envelope.output.formatVersion > FORMAT_VERSION) {
    return { value: null, error: 'newerVersion' };
  }
  const schema: v.GenericSchema<Documents[Key]> = SCHEMAS[key];
  const data = v.safeParse(schema, envelope.output.data);
  return data.success ? { value: data.output, error: null } : { value: null, error: 'invalid' };
}

export function writeDocument<Key extends DocumentKey>(
  storage: KeyValueStorage,
  key: Key,
  data: Documents[Key],
): Promise<void> {
  return storage.set(key, JSON.stringify({ formatVersion: FORMAT_VERSION, data }));
}
