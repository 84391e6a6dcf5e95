import { expect, type Locator, type Page } from '@playwright/test';

/** Thursday 21 January 2027, 10:41 in Auckland. */
const START_TIME = new Date('2027-01-21T10:41:00+13:00');

export async function openPreview(page: Page, address = ''): Promise<void> {
  await page.clock.setSystemTime(START_TIME);
  await page.goto(`/${address}`);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** Presses the last match, which is the one in the topmost screen. A string matches the start of the name. */
export async function pressControl(
  page: Page,
  name: string,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  const pattern = new RegExp(`^${name.replace(/[?+()]/g, '\\$&')}`);
  await page.getByRole(role, { name: pattern }).last().click();
}

export async function dragMouse(
  page: Page,
  target: Locator,
  deltaX: number,
  deltaY = 0,
  holdMs = 0,
): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('target must be visible, got no bounding box');
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 15 });
  await page.waitForTimeout(150);
  await page.mouse.up();
}

export function getTaskRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

export function getQuickAddField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Add a task' });
}

export async function chooseImportFile(page: Page, filePath: string): Promise<void> {
  await pressControl(page, 'Settings', 'tab');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Import');
  await (await fileChooser).setFiles(filePath);
}
