import { getLinkedTagIds, removeOrphanLinks, replaceLinkedTags } from '../domain/list/tags';
import type { DocumentAccess } from './storage/DocumentStore';
import { StorageWriteError, UnreadableDocumentError } from './storage/errors';

export async function updateLinkedTags(
  { read, write }: DocumentAccess,
  entryId: string,
  update: (tagIds: string[]) => string[],
): Promise<void> {
  const links = await read('entryTags');
  const tagIds = update(getLinkedTagIds(links, entryId));
  await write('entryTags', replaceLinkedTags(links, entryId, tagIds));
}

/**
 * Runs after an entry or a tag has been deleted. A storage failure does not fail that deletion:
 * an orphan link is never displayed, and the next call removes it.
 */
export async function pruneOrphanLinks({ read, write }: DocumentAccess): Promise<void> {
  try {
    const links = await read('entryTags');
    const validLinks = removeOrphanLinks(links, await read('listEntries'), await read('tags'));
    if (validLinks.length < links.length) {
      await write('entryTags', validLinks);
    }
  } catch (error) {
    if (!(error instanceof StorageWriteError || error instanceof UnreadableDocumentError)) {
      throw error;
    }
  }
}
