import type { Scene } from './types';

const tab = 'settings';

export const settingsScenes: Record<string, Scene> = {
  settings: { tab },
  'delete-all-dialog': { tab, prepare: app => app.page.getByTestId('wipe').tap() },
  tags: { tab, prepare: (app, { tags }) => app.getText(tags.title).tap() },
  'tags-empty': { tab, documents: {}, prepare: (app, { tags }) => app.getText(tags.title).tap() },
  'tag-sheet': {
    tab,
    async prepare(app, { tags }) {
      await app.getText(tags.title).tap();
      await app
        .getButton(new RegExp(`^${tags.editTag}`))
        .first()
        .tap();
    },
  },
  sources: { tab, prepare: (app, { settings }) => app.tapButton(settings.sourcesTitle) },
  licenses: { tab, prepare: (app, { settings }) => app.tapButton(settings.licensesTitle) },
  'license-sheet': {
    tab,
    async prepare(app, { settings }) {
      await app.tapButton(settings.licensesTitle);
      await app.getText('Inter').tap();
    },
  },
};
