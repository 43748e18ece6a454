import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 16;
const FRAME_DURATION_MS = 16;
// Longer than the delay before a pressable reports `onPressIn`, and shorter than a long press.
const HOLD_DURATION_MS = 150;
const SWIPE_DISTANCE = 170;

type ReleaseTouch = () => Promise<void>;

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await locator.click({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches the center of `locator` and moves by `offset` without lifting the finger. */
export async function moveTouch(
  locator: Locator,
  offset: { x: number; y: number },
  holdDurationMs = 0,
): Promise<ReleaseTouch> {
  const page = locator.page();
  const start = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(holdDurationMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const progress = step / STEP_COUNT;
    const point = { x: start.x + offset.x * progress, y: start.y + offset.y * progress };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await page.waitForTimeout(FRAME_DURATION_MS);
  }
  return async () => {
    await page.waitForTimeout(HOLD_DURATION_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
}

export async function swipeLeft(row: Locator): Promise<void> {
  const releaseTouch = await moveTouch(row, { x: -SWIPE_DISTANCE, y: 0 });
  await releaseTouch();
}

export function startDrag(handle: Locator, distance: number): Promise<ReleaseTouch> {
  return moveTouch(handle, { x: 0, y: distance }, HOLD_DURATION_MS);
}

export async function dragToRow(handle: Locator, targetRow: Locator): Promise<void> {
  const distance = (await getCenter(targetRow)).y - (await getCenter(handle)).y;
  const releaseTouch = await startDrag(handle, distance);
  await releaseTouch();
}

/** Holds `row` until its menu opens. A fixed duration can end before the timer of a busy page. */
export async function openRowMenu(row: Locator): Promise<void> {
  const page = row.page();
  await row.hover();
  await page.mouse.down();
  await page.getByTestId('sheet').waitFor();
  await page.mouse.up();
}

export async function dragMouse(locator: Locator, offset: { x: number; y: number }): Promise<void> {
  const { mouse } = locator.page();
  const { x, y } = await getCenter(locator);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + offset.x, y + offset.y, { steps: STEP_COUNT });
  await mouse.up();
}

/** Returns the folder or song row whose label starts with `name`. */
export function getRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}
