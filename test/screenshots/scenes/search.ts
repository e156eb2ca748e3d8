import { createAnswerSet } from '../../support/records';
import type { Scene } from './types';

const tab = 'search';

export const searchScenes: Record<string, Scene> = {
  'search-first-use': { tab, documents: {} },
  search: { tab, prepare: app => app.page.getByTestId('search-text').fill('küçükçekmece anadolu') },
  'search-long-names': {
    tab,
    documents: {},
    prepare: app => app.page.getByTestId('search-text').fill('osmangazi ha'),
  },
  'search-empty': {
    tab,
    prepare: app => app.page.getByTestId('search-text').fill('kabataş erkek'),
  },
  'search-filtered': {
    tab,
    documents: {},
    async prepare(app, { search, schoolFacts, common }) {
      await app.tapButton(search.more);
      await app.tapOption('checkbox', schoolFacts.types.vocational_technical);
      await app.tapOption('checkbox', search.admitsGender.girls);
      await app.tapOption('checkbox', search.withBoarding);
      await app.tapButton(common.close);
      await app.getDialog().waitFor({ state: 'detached' });
    },
  },
  'filters-sheet': { tab, prepare: (app, { search }) => app.tapButton(search.more) },
  'city-sheet': { tab, prepare: (app, { schoolFacts }) => app.tapButton(schoolFacts.labels.city) },
  'district-sheet': {
    tab,
    async prepare(app, { search, schoolFacts, common }) {
      await app.tapButton(search.more);
      await app.tapButton(`${schoolFacts.labels.district}: ${common.all}`);
    },
  },
  'language-sheet': {
    tab,
    async prepare(app, { search, schoolFacts, common }) {
      await app.tapButton(search.more);
      await app.tapButton(`${schoolFacts.labels.language}: ${common.all}`);
    },
  },
  'field-sheet-empty': {
    tab,
    async prepare(app, { search, schoolFacts, common }) {
      await app.tapButton(search.more);
      await app.tapButton(`${schoolFacts.labels.field}: ${common.all}`);
      await app.page.getByLabel(common.searchOptions).fill('qqq');
    },
  },
  'type-sheet': { tab, prepare: (app, { search }) => app.tapButton(search.shortLabels.type) },
  'range-sheet': {
    tab,
    async prepare(app, { search }) {
      await app.tapButton('362–443');
      await app.page.getByLabel(search.rangeEnds.max, { exact: true }).fill('4');
      await app.page.keyboard.press('Enter');
    },
  },
  'sort-sheet': {
    tab,
    prepare: (app, { search }) => app.tapButton(new RegExp(`^${search.sortTitle}:`)),
  },
  'plan-sheet': { tab, prepare: app => app.page.getByTestId('planning-score').tap() },
  'chances-sheet': {
    tab,
    documents: { resultSets: [createAnswerSet({ planningSource: 'examScale' })] },
    prepare: (app, { planning }) => app.tapButton(planning.chancesTitle),
  },
};
