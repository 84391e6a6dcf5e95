import { chromium } from '@playwright/test';

import { getLaunchOptions } from './browser';

const BLUE = '#245FE0';

/** A battery with two full cells and a leaf in the third, on a 100-unit canvas. */
function drawMark(color: string, lastCellColor: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <rect x="13" y="29" width="68" height="42" rx="14" fill="none" stroke="${color}" stroke-width="5.5"/>
    <path d="M86.5 42.5a4.5 4.5 0 0 1 4.5 4.5v6a4.5 4.5 0 0 1-4.5 4.5z" fill="${color}"/>
    <rect x="21" y="37" width="15" height="26" rx="6" fill="${color}"/>
    <rect x="39.5" y="37" width="15" height="26" rx="6" fill="${color}"/>
    <path d="M58 63c-1.5-15 4-24 15.5-26 1.5 14-3 24-15.5 26z" fill="${lastCellColor}"/>
  </g>`;
}

const COLOR_MARK = drawMark('#FFFFFF', '#7CF0BE', 0.82);

const IMAGES = [
  { name: 'icon', size: 1024, content: `<rect width="100" height="100" fill="${BLUE}"/>${COLOR_MARK}` },
  // Android crops an adaptive icon to the central 66 of 108 units.
  { name: 'icon-foreground', size: 1024, content: drawMark('#FFFFFF', '#7CF0BE', 0.62) },
  { name: 'icon-monochrome', size: 1024, content: drawMark('#FFFFFF', '#FFFFFF', 0.62) },
  { name: 'icon-notification', size: 96, content: drawMark('#FFFFFF', '#FFFFFF', 1.15) },
  {
    name: 'splash',
    size: 512,
    content: `<circle cx="50" cy="50" r="50" fill="${BLUE}"/>${drawMark('#FFFFFF', '#7CF0BE', 0.78)}`,
  },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
