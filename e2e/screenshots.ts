import { test } from '@playwright/test';

import { openScene, SCENES } from './scenes';
import { emulateFontScale } from './textScale';

const DEVICES = [
  { name: '320x568', width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  { name: '390x844', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  { name: '430x932', width: 430, height: 932, insets: { top: 59, bottom: 34 }, fontScale: 1 },
  { name: 'large-text', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
];

for (const { name, width, height, insets, fontScale } of DEVICES) {
  for (const scene of SCENES) {
    test(`${name} ${scene.name}`, async ({ page, context }) => {
      await page.setViewportSize({ width, height });
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await openScene(page, scene, fontScale === 1 ? undefined : () => emulateFontScale(page, fontScale));
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(200);
        await page.screenshot({ path: `screenshots/${name}/${colorScheme}/${scene.name}.png` });
      }
    });
  }
}
