import { NoteDraftStore } from '../../../src/services/NoteDraftStore';
import { createEntries, SCHOOL_IDS } from '../../support/records';
import { createStorage, startServices, type TestServices } from '../../support/startServices';

const { reach, safe } = SCHOOL_IDS;
let services: TestServices;
let drafts: NoteDraftStore;

function getStoredEntries() {
  return services.storage.readData('listEntries');
}

beforeEach(async () => {
  services = await startServices(createStorage({ listEntries: createEntries([reach, safe]) }));
  drafts = services.noteDraftStore;
  drafts.setDraft(reach, 'note', 'Open day');
});

describe('note drafts', () => {
  it('are stored for every entry and kind, then released', async () => {
    drafts.setDraft(reach, 'familyNote', 'Far');
    drafts.setDraft(safe, 'note', 'Near');

    await drafts.saveDrafts();

    expect(getStoredEntries()).toMatchObject([
      { note: 'Open day', familyNote: 'Far' },
      { note: 'Near' },
    ]);
    expect(drafts.getSnapshot().draftsByEntryId).toEqual({});
  });

  it('keep text that is typed during a write', async () => {
    const save = drafts.saveDrafts();
    drafts.setDraft(reach, 'note', 'Open day in July');
    await save;

    expect(drafts.getSnapshot().draftsByEntryId).toEqual({ [reach]: { note: 'Open day in July' } });
  });

  it('do not overwrite a concurrent change of opinion', async () => {
    await Promise.all([
      services.listService.annotateEntry(reach, { familyOpinion: 'agree' }),
      drafts.saveDrafts(),
    ]);

    expect(getStoredEntries()?.[0]).toMatchObject({ note: 'Open day', familyOpinion: 'agree' });
  });

  it('do not restore a removed entry', async () => {
    await services.listService.removeEntry(reach);
    await drafts.saveDrafts();

    expect(getStoredEntries()).toMatchObject([{ schoolId: safe, note: '' }]);
  });

  it('are not stored after being discarded', async () => {
    drafts.discardDrafts();
    await drafts.saveDrafts();

    expect(getStoredEntries()?.[0].note).toBe('');
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    services.storage.failCalls('set');
    await Promise.allSettled([drafts.saveDrafts()]);
  });

  it('the draft is kept and flagged', () => {
    expect(drafts.getSnapshot()).toEqual({
      hasSaveFailed: true,
      draftsByEntryId: { [reach]: { note: 'Open day' } },
    });
  });

  it('a retry stores the draft', async () => {
    services.storage.clearFailures();

    await drafts.saveDrafts();

    expect(getStoredEntries()?.[0].note).toBe('Open day');
    expect(drafts.getSnapshot().hasSaveFailed).toBe(false);
  });
});
