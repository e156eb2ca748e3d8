import type { Locator, Page } from '@playwright/test';

export type PointerType = 'touch' | 'mouse';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_DISTANCE = 6;
/** A finger that rests before lifting starts no fling, during which Chromium would ignore a tap. */
const RELEASE_TIMESTAMP_OFFSET_SECONDS = 0.1;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function waitForFrame(page: Page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Presses the center of `locator` with real input events, and returns the pressed pointer. */
export async function pressPointer(locator: Locator, pointerType: PointerType = 'touch') {
  const page = locator.page();
  // A trial click waits until the element is in view, uncovered and not animating.
  await locator.click({ trial: true });
  const origin = await getCenter(locator);

  if (pointerType === 'mouse') {
    await page.mouse.move(origin.x, origin.y);
    await page.mouse.down();
    return {
      origin,
      moveTo: ({ x, y }: Point) => page.mouse.move(x, y),
      release: () => page.mouse.up(),
    };
  }
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [origin] });
  return {
    origin,
    moveTo: (point: Point) =>
      session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] }),
    release: () =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: Date.now() / 1000 + RELEASE_TIMESTAMP_OFFSET_SECONDS,
      }),
  };
}

export async function dragBy(locator: Locator, offset: Point, pointerType?: PointerType) {
  const { origin, moveTo, release } = await pressPointer(locator, pointerType);
  const stepCount = Math.ceil(Math.hypot(offset.x, offset.y) / MOVE_STEP_DISTANCE);
  for (let step = 1; step <= stepCount; step += 1) {
    await moveTo({
      x: origin.x + (offset.x * step) / stepCount,
      y: origin.y + (offset.y * step) / stepCount,
    });
  }
  await waitForFrame(locator.page());
  await release();
}

/** Swipes left and slightly down, as a thumb does. */
export function swipeLeft(locator: Locator, pointerType?: PointerType) {
  return dragBy(locator, { x: -150, y: 30 }, pointerType);
}

/** Taps twice without waiting for the app in between. */
export async function doubleTap(locator: Locator) {
  await locator.tap({ trial: true });
  const { x, y } = await getCenter(locator);
  const { touchscreen } = locator.page();
  await Promise.all([touchscreen.tap(x, y), touchscreen.tap(x, y)]);
}
