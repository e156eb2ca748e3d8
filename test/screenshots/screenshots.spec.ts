import type { Page } from '@playwright/test';
import { test } from '../browser/support/fixtures';
import { SCENES_BY_AREA, showScene } from './scenes';

const MAX_PAGE_COUNT = 4;
const NARROW = { width: 320, height: 640 };
const REGULAR = { width: 390, height: 844 };

const VARIANTS = (['tr', 'en'] as const).flatMap(language => [
  ...(['light', 'dark'] as const).flatMap(colorScheme =>
    [NARROW, REGULAR].map(viewport => ({ language, colorScheme, viewport, fontScale: 1 })),
  ),
  ...[NARROW, REGULAR].map(viewport => ({
    language,
    colorScheme: 'light' as const,
    viewport,
    fontScale: 2,
  })),
]);

/** Scrolls the frontmost vertical scroll view by most of its height. Returns whether it moved. */
function scrollToPage(page: Page, pageIndex: number) {
  return page.evaluate(index => {
    const element = document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.6)
      .find(
        candidate =>
          getComputedStyle(candidate).overflowY === 'auto' &&
          candidate.scrollHeight > candidate.clientHeight,
      );
    const previousOffset = element?.scrollTop ?? 0;
    element?.scroll({ top: index * element.clientHeight * 0.92 });
    return (element?.scrollTop ?? 0) > previousOffset + 90;
  }, pageIndex);
}

async function capturePages(page: Page, pathPrefix: string) {
  await scrollToPage(page, 0);
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
    await page.screenshot({ path: `${pathPrefix}-${pageNumber}.png` });
    if (!(await scrollToPage(page, pageNumber))) {
      break;
    }
  }
}

for (const { language, colorScheme, viewport, fontScale } of VARIANTS) {
  const variantName = `${language}-${colorScheme}-${viewport.width}-${fontScale * 100}`;

  test.describe(variantName, () => {
    test.use({ locale: language, colorScheme, viewport });

    for (const [area, scenes] of Object.entries(SCENES_BY_AREA)) {
      test(area, async ({ app, page }) => {
        test.slow();
        for (const [sceneName, scene] of Object.entries(scenes)) {
          await showScene(app, scene, language, fontScale);
          await capturePages(page, `build/screenshots/${variantName}/${sceneName}`);
        }
      });
    }
  });
}
