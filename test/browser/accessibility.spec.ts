import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/constants/layout';
import { SCENES_BY_AREA, showScene } from '../screenshots/scenes';
import { expect, test } from './support/fixtures';

const ALTERNATING_SCHEMES = ['light', 'dark'] as const;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}

function findSmallTouchTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(control => `Small touch target: ${control.ariaLabel ?? control.textContent}`),
      MIN_TOUCH_SIZE,
    );
}

test.use({ reducedMotion: 'reduce' });

// The scenes of an area share one test, because a page with a warm cache loads four times as fast.
for (const [area, scenes] of Object.entries(SCENES_BY_AREA)) {
  test(`the ${area} scenes have no accessibility violation`, async ({ app, page }) => {
    test.slow();
    for (const [index, [sceneName, scene]] of Object.entries(scenes).entries()) {
      await page.emulateMedia({ colorScheme: ALTERNATING_SCHEMES[index % 2] });
      await showScene(app, scene, 'en');

      expect.soft(await findSeriousViolations(page), sceneName).toEqual([]);
      expect.soft(await findSmallTouchTargets(page), sceneName).toEqual([]);
    }
  });
}
