import type { Language } from '../../../src/i18n/formatters';
import type { AppDriver } from '../../browser/support/AppDriver';
import { createSampleDocuments } from '../../support/sampleDocuments';
import { calculateScenes } from './calculate';
import { listScenes } from './list';
import { schoolScenes } from './school';
import { searchScenes } from './search';
import { settingsScenes } from './settings';
import type { Scene } from './types';

export const SCENES_BY_AREA = {
  calculate: calculateScenes,
  search: searchScenes,
  school: schoolScenes,
  list: listScenes,
  settings: settingsScenes,
};

const STABLE_FRAME_COUNT = 12;

/** Resolves when the document has not changed for several consecutive frames. */
function waitUntilStable(app: AppDriver) {
  return app.page.evaluate(async requiredFrameCount => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    await document.fonts.ready;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

export async function showScene(app: AppDriver, scene: Scene, language: Language, fontScale = 1) {
  await app.launch(scene.documents ?? createSampleDocuments(language), `/?fontScale=${fontScale}`);
  if (scene.tab) {
    await app.openTab(scene.tab);
  }
  await scene.prepare?.(app, app.strings);
  await waitUntilStable(app);
}
