import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/constants/layout';
import { SCENES, showScene } from '../screenshots/scenes';
import { expect, test } from './support/fixtures';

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

// Alternating the theme covers both at the cost of one pass.
Object.entries(SCENES).forEach(([sceneName, scene], index) => {
  const colorScheme = index % 2 === 0 ? 'light' : 'dark';

  test(`${sceneName} has no accessibility violation in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await showScene(app, scene, 'en');

    expect([
      ...(await findSeriousViolations(page)),
      ...(await findSmallTouchTargets(page)),
    ]).toEqual([]);
  });
});
