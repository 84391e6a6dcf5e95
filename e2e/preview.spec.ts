import { expect, test } from '@playwright/test';

import { chooseImportFile, getQuickAddField, openPreview, pressControl } from './preview';

test('a checked task is still there after a reload', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'Focused work');
  await pressControl(page, 'Focused work', 'checkbox');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '70');

  await page.waitForTimeout(300);
  await page.reload();

  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '70');
});

test('quick-add keeps the focus and scrolls the new row into view', async ({ page }) => {
  await openPreview(page, '?sample=crowded');

  await getQuickAddField(page).fill('Water the plants');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('checkbox', { name: 'Water the plants' })).toBeInViewport();
  await expect(getQuickAddField(page)).toBeFocused();
});

test('an exported file restores the data after Delete all data', async ({ page }) => {
  await openPreview(page, '?sample=typical');
  await pressControl(page, 'Settings', 'tab');
  const expectedCounts = await page.getByText(/^\d+ tasks and 4 folders$/).innerText();
  const downloadEvent = page.waitForEvent('download');
  await pressControl(page, 'Export');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('leeway-backup-2027-01-21.json');
  await pressControl(page, 'Delete all data');
  await page.getByRole('textbox', { name: /DELETE/ }).fill('delete');
  await page.getByRole('button', { name: 'Delete all', exact: true }).click();
  await expect(page.getByText('0 tasks and 2 folders')).toBeVisible();

  await chooseImportFile(page, await download.path());
  await pressControl(page, 'Replace all', 'radio');
  await pressControl(page, 'Replace all');

  await expect(page.getByText(expectedCounts)).toBeVisible();
});

test('a reminder shows when it is due, and a tap opens its day', async ({ page }) => {
  await openPreview(page, '?sample=typical');
  await pressControl(page, 'Stats', 'tab');

  await page.clock.setSystemTime(new Date('2027-01-21T10:55:00+13:00'));
  await page.getByText('Write project report · −30 energy').click();

  await expect(page.getByRole('tab', { name: 'Day' })).toHaveAttribute('aria-selected', 'true');
});

test('the app requests nothing from another origin', async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openPreview(page, '?sample=typical');

  for (const name of ['Calendar', 'Stats', 'Folders', 'Settings']) await pressControl(page, name, 'tab');

  expect([...origins]).toEqual([baseURL]);
});
