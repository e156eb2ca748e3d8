import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { FORMAT_VERSION, type DocumentKey } from '../../../src/services/storage/documents';
import { UnreadableDocumentError } from '../../../src/services/storage/errors';
import { MemoryStorage } from '../../support/MemoryStorage';
import {
  createAnswerSet,
  createEntries,
  createOfficialSet,
  getSchool,
  SCHOOL_IDS,
} from '../../support/records';
import { createStorage, startServices, type TestServices } from '../../support/startServices';
import { createTags } from '../../support/tagRecords';

const { reach, safe } = SCHOOL_IDS;

describe.each([
  ['truncated JSON', '{"formatVersion":1,"data":[{"id"', 'invalid'],
  ['an empty string', '', 'invalid'],
  ['null', 'null', 'invalid'],
  ['an array without a format version', '[]', 'invalid'],
  ['an incomplete entry', '{"formatVersion":1,"data":[{"id":"a"}]}', 'invalid'],
  ['a newer format', `{"formatVersion":${FORMAT_VERSION + 1},"data":[]}`, 'newerVersion'],
  ['a newer format of another shape', '{"formatVersion":99,"rows":{}}', 'newerVersion'],
])('a list stored as %s', (_name, listEntries, expectedProblem) => {
  let services: TestServices;

  beforeEach(async () => {
    services = await startServices(createStorage({ listEntries }));
  });

  it(`is reported as ${expectedProblem}`, () => {
    expect(services.getSnapshot().problems).toEqual({ listEntries: expectedProblem });
  });

  it('is not overwritten by adding a school', async () => {
    await expect(services.listService.addSchool(getSchool(safe))).rejects.toBeInstanceOf(
      UnreadableDocumentError,
    );

    expect(services.storage.values).toEqual({ listEntries });
  });
});

describe('validation on read', () => {
  it.each<[string, DocumentKey, unknown]>([
    ['two active sets', 'resultSets', [createAnswerSet(), createOfficialSet()]],
    ['no active set', 'resultSets', [createAnswerSet({ isActive: false })]],
    ['a score above 500', 'resultSets', [createOfficialSet({ score: 501 })]],
    ['a malformed timestamp', 'resultSets', [createOfficialSet({ createdAt: 'yesterday' })]],
    ['a gap in positions', 'listEntries', createEntries([reach, safe], [{}, { position: 3 }])],
    ['a malformed colour', 'tags', [{ id: 'tag', name: 'near', color: 'teal' }]],
    ['a link without a tag', 'entryTags', [{ entryId: reach }]],
    ['an unknown language', 'settings', { ...DEFAULT_SETTINGS, language: 'de' }],
  ])('refuses %s', async (_name, key, data) => {
    const { getSnapshot } = await startServices(createStorage({ [key]: data }));

    expect(getSnapshot().problems).toEqual({ [key]: 'invalid' });
  });
});

describe('after a failed read of the list', () => {
  const listEntries = createEntries([reach]);
  const entryTags = [{ entryId: reach, tagId: 'near' }];
  let storage: MemoryStorage;
  let services: TestServices;

  beforeEach(async () => {
    storage = createStorage({ listEntries, entryTags, tags: createTags(['near', 'unused']) });
    storage.failCalls('get', 'listEntries');
    services = await startServices(storage);
  });

  it('adding a school is refused while reads still fail', async () => {
    await expect(services.listService.addSchool(getSchool(safe))).rejects.toMatchObject({
      name: 'UnreadableDocumentError',
      key: 'listEntries',
    });

    expect(storage.readData('listEntries')).toEqual(listEntries);
  });

  it('adding a school appends to the old list once reads succeed', async () => {
    storage.clearFailures();

    await services.listService.addSchool(getSchool(safe));

    expect(storage.readData('listEntries')).toMatchObject([
      { schoolId: reach },
      { schoolId: safe },
    ]);
  });

  it('a failed retry keeps the problem', async () => {
    await services.documentStore.reloadDocuments();

    expect(services.getSnapshot().problems).toEqual({ listEntries: 'readFailed' });
  });

  it('a successful retry loads the list', async () => {
    storage.clearFailures();

    await services.documentStore.reloadDocuments();

    expect(services.getSnapshot().problems).toEqual({});
    expect(services.getSnapshot().listEntries).toEqual(listEntries);
  });

  it('starting afresh allows writing again', async () => {
    await services.documentStore.removeDocuments(['listEntries']);
    await services.listService.addSchool(getSchool(safe));

    expect(storage.readData('listEntries')).toMatchObject([{ schoolId: safe }]);
  });

  it('deleting a tag works and keeps the links of the unread entries', async () => {
    await services.tagService.deleteTag('unused');

    expect(storage.readData('tags')).toEqual(createTags(['near']));
    expect(storage.readData('entryTags')).toEqual(entryTags);
  });
});
