import type { Locator, Page } from 'playwright-core';

export const ANIMATION_DELAY_MS = 1000;

const SWIPE_STEP_COUNT = 12;

/** Of several controls with one name, the last is on top: dialogs and sheets render last. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** Waits for the sheet, because a click on a control that is still off screen scrolls the page. */
export async function openSheet(page: Page, buttonName: string): Promise<void> {
  await pressButton(page, buttonName);
  await page.waitForTimeout(ANIMATION_DELAY_MS);
}

export function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Moves a touch `distance` pixels left across `row`. Returns a function that ends the touch. */
export async function dragLeft(row: Locator, distance: number): Promise<() => Promise<unknown>> {
  const page = row.page();
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('row has no bounding box');
  const x = box.x + box.width - 20;
  const y = box.y + box.height / 2;

  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const touchPoints = [{ x: x - (distance * step) / SWIPE_STEP_COUNT, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Clicks first, which waits until the field has stopped moving. */
export async function fillField(page: Page, name: string, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name, exact: true }).last();
  await field.click();
  await field.fill(text);
}
