import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';

import { openScene, SCENES } from './scenes';

async function listSeriousViolations(page: Page, options: axe.RunOptions = {}): Promise<string[]> {
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify({ resultTypes: ['violations'], ...options })})`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}

/** A button's background changes colour gradually, and has too little contrast on the way. */
async function waitForTransitions(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frameCount = 0; frameCount < 3; frameCount += 1) await new Promise(requestAnimationFrame);
  });
  await page.waitForFunction(
    () => !document.getAnimations().some((animation) => animation instanceof CSSTransition),
  );
}

for (const scene of SCENES) {
  test(`${scene.name} has no serious axe violation in either theme`, async ({ page }) => {
    await openScene(page, scene);
    await page.evaluate(axe.source);
    expect(await listSeriousViolations(page)).toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForTransitions(page);
    // Only the colours differ between the themes.
    expect(await listSeriousViolations(page, { runOnly: ['color-contrast'] })).toEqual([]);
  });
}
