import { createAnswerSet, createOfficialSet } from '../../support/records';
import type { Scene } from './types';

export const calculateScenes: Record<string, Scene> = {
  'calculate-empty': { documents: {} },
  calculate: {
    async prepare(app) {
      await app.enterAnswers();
      await app.page.keyboard.press('Enter');
    },
  },
  'calculate-errors': { prepare: app => app.enterAnswers('18/3 15/6 0/15 9/0 9/0 9/0') },
  'calculate-long-labels': {
    documents: {
      resultSets: [
        createAnswerSet({
          label: 'Türkiye geneli kurumsal deneme sınavı 12',
          isActive: false,
          planningSource: 'examScale',
        }),
        createOfficialSet({ label: 'LGS 2027', examYear: 2027, percentile: 10.92 }),
      ],
    },
  },
  'calculate-exemption': {
    async prepare(app, { calculate, common }) {
      await app.enterAnswers();
      await app.tapButton(calculate.methodTitle);
      await app.tapOption('switch', calculate.exemptions.religion);
      await app.tapButton(common.close);
      await app.getDialog().waitFor({ state: 'detached' });
    },
  },
  'method-sheet': { prepare: (app, { calculate }) => app.tapButton(calculate.methodTitle) },
  'year-sheet': { prepare: (app, { calculate }) => app.tapButton(`${calculate.yearTitle}: 2026`) },
  'exam-scales-sheet': {
    async prepare(app) {
      await app.enterAnswers();
      await app.page.getByTestId('exam-scale').tap();
    },
  },
  'save-sheet': {
    async prepare(app, { resultSets }) {
      await app.getText(resultSets.suggestedLabel(1)).tap();
      await app.enterAnswers();
      await app.page.getByTestId('save-set').tap();
    },
  },
  'official-sheet': {
    async prepare({ page }) {
      await page.getByTestId('official-open').tap();
      await page.getByTestId('official-year-2027').tap();
      await page.getByTestId('official-score').fill('425');
      await page.getByTestId('official-percentile').fill('10,92');
    },
  },
  'set-menu': {
    prepare: (app, { resultSets }) =>
      app.tapButton(resultSets.menuLabel(resultSets.suggestedLabel(3))),
  },
  'rename-sheet': {
    async prepare(app, { resultSets }) {
      await app.tapButton(resultSets.menuLabel(resultSets.suggestedLabel(3)));
      await app.tapButton(resultSets.rename);
    },
  },
  'progress-sheet': { prepare: (app, { resultSets }) => app.tapButton(resultSets.progressTitle) },
};
