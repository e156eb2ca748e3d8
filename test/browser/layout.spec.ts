import type { Page } from '@playwright/test';
import { SCENES_BY_AREA, showScene } from '../screenshots/scenes';
import { expect, test } from './support/fixtures';

test.use({ locale: 'tr-TR', viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });

/** The texts that extend past the left or right edge of an ancestor which does not scroll sideways. */
function findOverflowingTexts(page: Page) {
  return page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll(texts =>
      texts
        .filter(text => {
          const { left, right } = text.getBoundingClientRect();
          for (let parent = text.parentElement; parent; parent = parent.parentElement) {
            const { overflowX, display } = getComputedStyle(parent);
            if (overflowX === 'auto') {
              return false;
            }
            const bounds = parent.getBoundingClientRect();
            if (display !== 'contents' && (left < bounds.left - 2 || right > bounds.right + 2)) {
              return true;
            }
          }
          return false;
        })
        .map(text => text.textContent),
    );
}

for (const [area, scenes] of Object.entries(SCENES_BY_AREA)) {
  test(`the ${area} scenes fit a narrow phone with text at 200%`, async ({ app, page }) => {
    test.slow();
    for (const [sceneName, scene] of Object.entries(scenes)) {
      await showScene(app, scene, 'tr', 2);

      expect.soft(await findOverflowingTexts(page), sceneName).toEqual([]);
    }
  });
}
