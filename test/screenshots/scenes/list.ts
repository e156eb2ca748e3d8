import { createEntries, getExamSchoolIds, SCHOOL_IDS } from '../../support/records';
import type { Scene } from './types';

const tab = 'list';

export const listScenes: Record<string, Scene> = {
  'list-empty': { tab, documents: {} },
  list: { tab },
  'list-full': { tab, documents: { listEntries: createEntries(getExamSchoolIds(20)) } },
  'list-unreadable': { tab, documents: { listEntries: '{' } },
  'list-no-matches': {
    tab,
    documents: { listEntries: createEntries(getExamSchoolIds(6)) },
    async prepare(app, { list }) {
      await app.tapButton(list.familyFilter);
      await app.tapOption('radio', list.opinions.against);
      await app.getDialog().waitFor({ state: 'detached' });
    },
  },
  'list-undo': {
    async prepare(app, { list }) {
      await app.openEntry(SCHOOL_IDS.reach);
      await app.tapButton(list.remove);
    },
  },
  'family-filter-sheet': { tab, prepare: (app, { list }) => app.tapButton(list.familyFilter) },
  'entry-sheet': { prepare: app => app.openEntry(SCHOOL_IDS.reach) },
  'entry-sheet-write-failure': {
    async prepare(app, { tags, errors }) {
      await app.openEntry(SCHOOL_IDS.longestName);
      await app.tapButton(tags.newTag);
      await app.failWrites();
      await app.page.getByTestId('entry-note').fill('GUHEM');
      await app.getText(errors.writeFailed).waitFor();
    },
  },
  'share-sheet': {
    tab,
    async prepare(app, { share }) {
      await app.tapButton(share.title);
      await app.tapOption('switch', share.options.notes);
    },
  },
  'list-check': { tab, prepare: (app, { listCheck }) => app.getText(listCheck.title).tap() },
};
