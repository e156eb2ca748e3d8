import { TAG_COLORS } from '../../../src/constants/colors';
import { createEntries, SCHOOL_IDS } from '../../support/records';
import { createStorage, getChoices, startServices } from '../../support/startServices';
import { createTags } from '../../support/tagRecords';

const { reach, safe } = SCHOOL_IDS;
const color = TAG_COLORS.red;

function startWithTags(names: string[]) {
  return startServices(
    createStorage({ tags: createTags(names), listEntries: createEntries([reach, safe]) }),
  );
}

describe('tag names', () => {
  it.each([
    ['yakın', 'YAKIN'],
    ['Ski', 'SKI'],
    ['izmir', 'İZMİR'],
    ['ılık', 'ilik'],
    ['göl', 'GO\u0308L'],
    ['near home', ' Near  home '],
  ])('"%s" and "%s" are the same', async (existingName, name) => {
    const { tagService } = await startWithTags([existingName]);

    await expect(tagService.saveTag({ name, color })).rejects.toMatchObject({
      violation: 'duplicateTagName',
    });
  });

  it('"göl" and "gol" differ', async () => {
    const { tagService, getSnapshot } = await startWithTags(['göl']);

    await tagService.saveTag({ name: 'gol', color });

    expect(getSnapshot().tags).toMatchObject([{ name: 'göl' }, { name: 'gol' }]);
  });
});

describe('tagService', () => {
  it("changes a tag's letter case and colour in place", async () => {
    const { tagService, getSnapshot } = await startWithTags(['near', 'dream']);

    await tagService.saveTag({ name: 'NEAR', color }, 'near');

    expect(getSnapshot().tags).toMatchObject([
      { id: 'near', name: 'NEAR', color },
      { id: 'dream' },
    ]);
  });

  it('links the existing tag for an equivalent name', async () => {
    const services = await startWithTags(['yakın']);

    await services.tagService.linkTagByName(reach, 'YAKIN');

    expect(getChoices(services)[0].tags).toEqual(createTags(['yakın']));
  });

  it('refuses the 51st tag', async () => {
    const { tagService } = await startWithTags(
      Array.from({ length: 49 }, (_, index) => `tag ${index}`),
    );
    await tagService.saveTag({ name: '50th', color });

    await expect(tagService.saveTag({ name: '51st', color })).rejects.toMatchObject({
      violation: 'tagLimit',
    });
    await expect(tagService.linkTagByName(reach, '51st')).rejects.toMatchObject({
      violation: 'tagLimit',
    });
  });

  it("removes a deleted tag's links and keeps the entries", async () => {
    const { tagService, storage } = await startWithTags(['near', 'dream']);
    await tagService.toggleEntryTag(reach, 'near');
    await tagService.toggleEntryTag(safe, 'dream');

    await tagService.deleteTag('near');

    expect(storage.readData('entryTags')).toEqual([{ entryId: safe, tagId: 'dream' }]);
    expect(storage.readData('listEntries')).toHaveLength(2);
  });
});
