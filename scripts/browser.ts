import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

/** Playwright's own browser download is not used. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser || true'], {
      encoding: 'utf8',
    }).trim();
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return { executablePath };
}
