import { findChoiceBySchoolId } from '../../../src/domain/list/choices';
import type { EntryRemoval } from '../../../src/domain/list/types';
import { StorageWriteError } from '../../../src/services/storage/errors';
import { createEntries, getExamSchoolIds, getSchool, SCHOOL_IDS } from '../../support/records';
import {
  createStorage,
  getChoices,
  startServices,
  type TestServices,
} from '../../support/startServices';
import { createTags } from '../../support/tagRecords';

const { reach, target, safe } = SCHOOL_IDS;
let services: TestServices;

function getSchoolIds() {
  return services.getSnapshot().listEntries.map(entry => entry.schoolId);
}

function addSchools(schoolIds: string[]) {
  return Promise.all(schoolIds.map(id => services.listService.addSchool(getSchool(id))));
}

describe('adding a school', () => {
  beforeEach(async () => {
    services = await startServices();
  });

  it('refuses a duplicate, also from a double tap', async () => {
    await expect(addSchools([safe, safe])).rejects.toMatchObject({ violation: 'duplicateEntry' });

    expect(getSchoolIds()).toEqual([safe]);
  });

  it('refuses the 21st entry', async () => {
    await addSchools(getExamSchoolIds(20));

    await expect(addSchools([safe])).rejects.toMatchObject({ violation: 'entryLimit' });
  });

  it('reports a duplicate rather than the limit on a full list', async () => {
    await addSchools([safe, ...getExamSchoolIds(19)]);

    await expect(addSchools([safe])).rejects.toMatchObject({ violation: 'duplicateEntry' });
  });
});

describe('undoing a removal', () => {
  const annotations = { note: 'Open day', familyOpinion: 'against', familyNote: 'Far' } as const;
  const listEntries = createEntries([reach, target, safe], [{}, annotations]);
  const tags = createTags(['near', 'dream']);
  let removal: EntryRemoval;

  async function undoRemoval() {
    await services.listService.restoreEntry(removal);
    return findChoiceBySchoolId(getChoices(services), target)!;
  }

  beforeEach(async () => {
    const entryTags = tags.map(tag => ({ entryId: target, tagId: tag.id }));
    services = await startServices(createStorage({ listEntries, tags, entryTags }));
    removal = (await services.listService.removeEntry(target))!;
  });

  it('restores the position, notes, opinion and tags', async () => {
    expect(await undoRemoval()).toMatchObject({ tags });
    expect(services.storage.readData('listEntries')).toEqual(listEntries);
  });

  it('keeps a reordering made meanwhile', async () => {
    await services.listService.moveEntry(safe, -1);

    await undoRemoval();

    expect(getSchoolIds()).toEqual([safe, target, reach]);
  });

  it('uses the last position if the list has become shorter', async () => {
    await services.listService.removeEntry(reach);
    await services.listService.removeEntry(safe);

    expect((await undoRemoval()).entry.position).toBe(1);
  });

  it('is refused without a trace if the list was filled meanwhile', async () => {
    await addSchools(getExamSchoolIds(18));
    const storedValues = { ...services.storage.values };

    await expect(undoRemoval()).rejects.toMatchObject({ violation: 'entryLimit' });

    expect(services.storage.values).toEqual(storedValues);
  });

  it('creates no duplicate if the school was added again', async () => {
    await addSchools([target]);

    expect(await undoRemoval()).toMatchObject({ entry: annotations, tags });
    expect(getSchoolIds()).toEqual([reach, target, safe]);
  });

  it('keeps a note written since the school was added again', async () => {
    await addSchools([target]);
    await services.listService.annotateEntry(services.getSnapshot().listEntries[2].id, {
      note: 'Newer',
    });

    expect((await undoRemoval()).entry).toMatchObject({ ...annotations, note: 'Newer' });
  });

  it('keeps a tag linked since the school was added again', async () => {
    await addSchools([target]);
    await services.tagService.linkTagByName(services.getSnapshot().listEntries[2].id, 'newer');

    expect((await undoRemoval()).tags.map(tag => tag.name)).toEqual(['near', 'dream', 'newer']);
  });

  it('omits a tag deleted meanwhile', async () => {
    await services.tagService.deleteTag('near');

    expect((await undoRemoval()).tags).toEqual(createTags(['dream']));
    expect(services.storage.readData('entryTags')).toEqual([{ entryId: target, tagId: 'dream' }]);
  });

  it.each(['entryTags', 'listEntries'])('can be retried after a failed write of %s', async key => {
    services.storage.failCalls('set', key);
    await expect(undoRemoval()).rejects.toBeInstanceOf(StorageWriteError);
    services.storage.clearFailures();

    expect(await undoRemoval()).toMatchObject({ entry: listEntries[1], tags });
  });
});
