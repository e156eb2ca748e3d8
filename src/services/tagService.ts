import union from 'lodash-es/union';
import xor from 'lodash-es/xor';
import uuid from 'react-native-uuid';
import { findTagByName, getLeastUsedColor, saveTag } from '../domain/list/tags';
import type { Tag } from '../domain/list/types';
import { pruneOrphanLinks, updateLinkedTags } from './entryTagLinks';
import type { DocumentStore } from './storage/DocumentStore';

export interface TagService {
  /** Replaces the tag with `tagId`, or creates a tag. */
  saveTag(fields: Omit<Tag, 'id'>, tagId?: string): Promise<void>;
  deleteTag(tagId: string): Promise<void>;
  toggleEntryTag(entryId: string, tagId: string): Promise<void>;
  /** Links the tag called `name` to the entry, and creates the tag if it does not exist. */
  linkTagByName(entryId: string, name: string): Promise<void>;
}

export function createTagService(store: DocumentStore): TagService {
  return {
    saveTag: (fields, tagId = uuid.v4()) =>
      store.updateDocument('tags', tags => saveTag(tags, { ...fields, id: tagId })),

    deleteTag: tagId =>
      store.runExclusive(async access => {
        const tags = await access.read('tags');
        const remainingTags = tags.filter(tag => tag.id !== tagId);
        await access.write('tags', remainingTags);
        await pruneOrphanLinks(access);
      }),

    toggleEntryTag: (entryId, tagId) =>
      store.runExclusive(access => updateLinkedTags(access, entryId, ids => xor(ids, [tagId]))),

    linkTagByName: (entryId, name) =>
      store.runExclusive(async access => {
        const tags = await access.read('tags');
        const existingTag = findTagByName(tags, name);
        const tag = existingTag ?? { id: uuid.v4(), name, color: getLeastUsedColor(tags) };
        if (!existingTag) {
          await access.write('tags', saveTag(tags, tag));
        }
        await updateLinkedTags(access, entryId, ids => union(ids, [tag.id]));
      }),
  };
}
