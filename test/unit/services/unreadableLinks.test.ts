import { TAG_COLORS } from '../../../src/constants/colors';
import { createEntries, SCHOOL_IDS } from '../../support/records';
import { createStorage, startServices } from '../../support/startServices';

const { target } = SCHOOL_IDS;

describe('Undo after the tag links failed to load at launch', () => {
  it('keeps the tags of the removed entry', async () => {
    const entryTags = [{ entryId: target, tagId: 'dream' }];
    const tags = [{ id: 'dream', name: 'dream', color: TAG_COLORS.teal }];
    const storage = createStorage({ listEntries: createEntries([target]), tags, entryTags });
    const readValue = storage.get.bind(storage);
    const readSpy = jest
      .spyOn(storage, 'get')
      .mockImplementation(key =>
        key === 'entryTags' ? Promise.reject(new Error('Read failed')) : readValue(key),
      );
    const { listService } = await startServices(storage);
    readSpy.mockRestore();

    const removal = await listService.removeEntry(target);
    await listService.restoreEntry(removal!);

    expect(storage.readData('entryTags')).toEqual(entryTags);
  });
});
