import type { Page } from '@playwright/test';

const STEP_COUNT = 16;

interface Point {
  x: number;
  y: number;
}

/** Moves each finger from its first point to its second, one step a frame. */
async function moveFingers(page: Page, paths: [Point, Point][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      })),
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

export function swipe(page: Page, start: Point, end: Point): Promise<void> {
  return moveFingers(page, [[start, end]]);
}

/** A horizontal two-finger pinch around `centre`, between two finger distances. */
export function pinch(
  page: Page,
  { x, y }: Point,
  startDistance: number,
  endDistance: number,
): Promise<void> {
  return moveFingers(
    page,
    [-0.5, 0.5].map(side => [
      { x: x + side * startDistance, y },
      { x: x + side * endDistance, y },
    ]),
  );
}
