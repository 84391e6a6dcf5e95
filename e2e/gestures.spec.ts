import { expect, test, type Page } from '@playwright/test';

import { dragMouse, getTaskRow, openPreview, pressControl } from './preview';

function listTitles(page: Page): Promise<(string | null)[]> {
  return page.getByRole('checkbox').evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

test.beforeEach(({ page }) => openPreview(page, '?sample=typical'));

test('a left swipe on a row reveals Delete and stays on the day', async ({ page }) => {
  await dragMouse(page, getTaskRow(page, 'Groceries'), -150);
  await pressControl(page, 'Delete');

  await expect(page.getByText('Deleted Groceries')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a right swipe on an open row closes it and stays on the day', async ({ page }) => {
  await dragMouse(page, getTaskRow(page, 'Groceries'), -150);
  await dragMouse(page, page.getByRole('button', { name: 'Hide actions' }), 170);

  await expect(page.getByRole('button', { name: 'Delete' })).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a right swipe on a closed row shows the previous day', async ({ page }) => {
  await dragMouse(page, getTaskRow(page, 'Groceries'), 150);
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});

test('a left swipe on the meter shows the next day', async ({ page }) => {
  await dragMouse(page, page.getByRole('progressbar'), -150);
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
});

test('the page follows the pointer', async ({ page }) => {
  const meter = page.getByRole('progressbar');
  const startBox = await meter.boundingBox();
  await meter.hover();

  await page.mouse.down();
  await page.mouse.move(80, (startBox?.y ?? 0) + 24, { steps: 20 });

  await expect.poll(async () => (await meter.boundingBox())?.x).toBeLessThan((startBox?.x ?? 0) - 50);
});

test('a long press and drag reorders, and the order survives a reload', async ({ page }) => {
  const expectedTitles = ['Commute', 'Team meeting', 'Groceries', 'Write project report', 'Lunch outside'];

  await dragMouse(page, getTaskRow(page, 'Groceries'), 0, -130, 700);
  await expect(getTaskRow(page, 'Groceries')).toHaveAccessibleName(/then 45%/);
  await page.reload();

  await expect.poll(() => listTitles(page)).toEqual(expectedTitles);
});

test('a swipe on the calendar changes the month', async ({ page }) => {
  await pressControl(page, 'Calendar', 'tab');
  await dragMouse(page, page.getByRole('button', { name: /^14 January/ }), -150);
  await expect(page.getByRole('heading', { name: 'February' })).toBeVisible();
});
