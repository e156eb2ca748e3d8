import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createPlan } from '../../../src/domain/planning/plan';
import { FORMAT_VERSION } from '../../../src/services/storage/documents';
import { MemoryStorage } from '../../support/MemoryStorage';
import { catalog } from '../../support/records';
import { getChoices, startServices } from '../../support/startServices';

const FIXTURES_DIRECTORY = path.join(__dirname, '../../fixtures/storedDocuments');
const STORAGE_KEYS = ['resultSets', 'listEntries', 'tags', 'entryTags', 'settings'] as const;
const RELEASED_VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

function readFixtures(version: number) {
  return Object.fromEntries(
    STORAGE_KEYS.map(key => [
      key,
      readFileSync(path.join(FIXTURES_DIRECTORY, `format-${version}`, `${key}.json`), 'utf8'),
    ]),
  );
}

function openFixtures(version: number) {
  return startServices(new MemoryStorage(readFixtures(version)));
}

describe.each(RELEASED_VERSIONS)('stored format %i', version => {
  it.each(STORAGE_KEYS)('opens %s with every stored field', async key => {
    const { getSnapshot, storage } = await openFixtures(version);

    expect(getSnapshot().problems).toEqual({});
    expect(getSnapshot()[key]).toMatchObject(storage.readData(key)!);
  });

  it('is not rewritten by opening it', async () => {
    expect((await openFixtures(version)).storage.values).toEqual(readFixtures(version));
  });

  it('gives each set its planning score', async () => {
    const { resultSets } = (await openFixtures(version)).getSnapshot();

    expect(resultSets.map(set => createPlan(catalog, set).score.toFixed(2))).toEqual([
      '412.59',
      '500.00',
      '395.16',
      '412.59',
    ]);
  });

  it('joins each entry with its school and tags, including the delisted one', async () => {
    const choices = getChoices(await openFixtures(version));

    expect(choices.map(({ school, tags }) => [school?.id, tags.map(tag => tag.name)])).toEqual([
      ['s340270', ['eve yakın', 'Hayalim ⭐']],
      [undefined, ['Hayalim ⭐']],
      ['s030083', []],
      ['s340665', []],
    ]);
  });
});
