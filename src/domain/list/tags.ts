import minBy from 'lodash-es/minBy';
import { TAG_COLORS } from '../../constants/colors';
import { normalizeName } from '../../utils/text';
import { RuleViolationError } from '../errors';
import { MAX_TAG_COUNT, type ListEntry, type ListEntryTag, type Tag } from './types';

/** Case-insensitive in both languages: i, ı, İ and I are one letter. Other diacritics count. */
function getNameKey(name: string): string {
  return normalizeName(name)
    .toLowerCase()
    .replace(/ı|i\u0307/g, 'i');
}

export function findTagByName(tags: Tag[], name: string): Tag | undefined {
  const nameKey = getNameKey(name);
  return tags.find(tag => getNameKey(tag.name) === nameKey);
}

export function isTagNameTaken(tags: Tag[], name: string, ownTagId?: string): boolean {
  const matchingTag = findTagByName(tags, name);
  return matchingTag !== undefined && matchingTag.id !== ownTagId;
}

/** Replaces the tag with the same id, or appends `savedTag`. */
export function saveTag(tags: Tag[], savedTag: Tag): Tag[] {
  if (isTagNameTaken(tags, savedTag.name, savedTag.id)) {
    throw new RuleViolationError('duplicateTagName');
  }
  if (tags.some(tag => tag.id === savedTag.id)) {
    return tags.map(tag => (tag.id === savedTag.id ? savedTag : tag));
  }
  if (tags.length >= MAX_TAG_COUNT) {
    throw new RuleViolationError('tagLimit');
  }
  return [...tags, savedTag];
}

export function getLeastUsedColor(tags: Tag[]): string {
  const countUses = (color: string): number => tags.filter(tag => tag.color === color).length;
  return minBy(Object.values(TAG_COLORS), countUses) ?? TAG_COLORS.teal;
}

export function getLinkedTagIds(links: ListEntryTag[], entryId: string): string[] {
  return links.filter(link => link.entryId === entryId).map(link => link.tagId);
}

export function replaceLinkedTags(
  links: ListEntryTag[],
  entryId: string,
  tagIds: string[],
): ListEntryTag[] {
  const otherLinks = links.filter(link => link.entryId !== entryId);
  return [...otherLinks, ...tagIds.map(tagId => ({ entryId, tagId }))];
}

export function removeOrphanLinks(
  links: ListEntryTag[],
  entries: ListEntry[],
  tags: Tag[],
): ListEntryTag[] {
  const entryIds = new Set(entries.map(entry => entry.id));
  const tagIds = new Set(tags.map(tag => tag.id));
  return links.filter(link => entryIds.has(link.entryId) && tagIds.has(link.tagId));
}
