import { setImmediate as flushTasks } from 'node:timers/promises';
import { createListService } from '../../../src/services/listService';
import { DOCUMENT_KEYS } from '../../../src/services/storage/documents';
import { DocumentStore } from '../../../src/services/storage/DocumentStore';
import { StorageWriteError } from '../../../src/services/storage/errors';
import { MemoryStorage } from '../../support/MemoryStorage';
import { createEntries, getSchool, SCHOOL_IDS } from '../../support/records';
import { createSampleDocuments } from '../../support/sampleDocuments';
import { createStorage, startServices, type TestServices } from '../../support/startServices';

const { reach, target, safe } = SCHOOL_IDS;

function addSchools({ listService }: TestServices, schoolIds: string[]) {
  return Promise.allSettled(schoolIds.map(id => listService.addSchool(getSchool(id))));
}

function getStoredSchoolIds(storage: MemoryStorage) {
  return storage.readData('listEntries')?.map(entry => entry.schoolId);
}

/** Keeps the next write pending until the returned function is called. */
function suspendNextWrite(storage: MemoryStorage) {
  let resumeWrite = () => {};
  const resumption = new Promise<void>(resolve => {
    resumeWrite = resolve;
  });
  jest
    .spyOn(storage, 'set')
    .mockImplementationOnce((key, value) => resumption.then(() => storage.set(key, value)));
  return resumeWrite;
}

describe('writes', () => {
  it('carry the format version', async () => {
    const { tagService, storage } = await startServices();

    await tagService.saveTag({ name: 'near', color: '#0D9488' }, 'tag');

    expect(JSON.parse(storage.values.tags)).toEqual({
      formatVersion: 1,
      data: [{ id: 'tag', name: 'near', color: '#0D9488' }],
    });
  });

  it('keep their order when the first is the slowest', async () => {
    const services = await startServices();
    const resumeWrite = suspendNextWrite(services.storage);

    const additions = addSchools(services, [reach, target, safe]);
    await flushTasks();
    resumeWrite();
    await additions;

    expect(getStoredSchoolIds(services.storage)).toEqual([reach, target, safe]);
  });

  it('are not published while pending', async () => {
    const services = await startServices();
    suspendNextWrite(services.storage);

    addSchools(services, [reach]);
    await flushTasks();

    expect(services.storage.set).toHaveBeenCalledTimes(1);
    expect(services.getSnapshot().listEntries).toEqual([]);
  });

  it('wait for the initial load', async () => {
    const storage = createStorage({ listEntries: createEntries([reach]) });

    await createListService(new DocumentStore(storage)).addSchool(getSchool(safe));

    expect(getStoredSchoolIds(storage)).toEqual([reach, safe]);
  });

  it('do not occur on a first launch', async () => {
    expect((await startServices()).storage.values).toEqual({});
  });
});

describe('a failed write', () => {
  it('rejects with a StorageWriteError that has the key and the cause', async () => {
    const { storage, updateSettings } = await startServices();
    storage.failCalls('set');

    const update = updateSettings({ language: 'tr' });

    await expect(update).rejects.toBeInstanceOf(StorageWriteError);
    await expect(update).rejects.toMatchObject({ keys: ['settings'], cause: expect.any(Error) });
  });

  it('is dropped without affecting the writes queued behind it', async () => {
    const services = await startServices();
    jest.spyOn(services.storage, 'set').mockRejectedValueOnce(new Error('Disk full'));

    await addSchools(services, [reach, target, safe]);

    expect(getStoredSchoolIds(services.storage)).toEqual([target, safe]);
    expect(services.getSnapshot().listEntries).toEqual(services.storage.readData('listEntries'));
  });
});

describe('removeDocuments', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await startServices(
      createStorage({ ...createSampleDocuments('en'), settings: 'corrupt' }),
    );
  });

  it('removes every key, including an unreadable one', async () => {
    await services.documentStore.removeDocuments(DOCUMENT_KEYS);

    expect(services.storage.values).toEqual({});
    expect(services.getSnapshot()).toEqual((await startServices()).getSnapshot());
  });

  it('also removes the result of a write queued before it', async () => {
    await Promise.all([
      addSchools(services, [SCHOOL_IDS.nineYears]),
      services.documentStore.removeDocuments(DOCUMENT_KEYS),
    ]);

    expect(services.storage.values).toEqual({});
  });

  it('continues past a failure, and reports and keeps only that document', async () => {
    services.storage.failCalls('remove', 'tags');

    await expect(services.documentStore.removeDocuments(DOCUMENT_KEYS)).rejects.toMatchObject({
      name: 'StorageWriteError',
      keys: ['tags'],
    });

    expect(Object.keys(services.storage.values)).toEqual(['tags']);
    expect(services.getSnapshot()).toMatchObject({
      resultSets: [],
      entryTags: [],
      tags: createSampleDocuments('en').tags,
    });
  });
});
