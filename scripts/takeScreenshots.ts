import type { Page } from 'playwright-core';

import { launchChromium, PHONE_VIEWPORT } from './lib/chromium';
import { runCommand } from './lib/command';
import { projectPath } from './lib/project';
import { serveApp } from './lib/serveApp';

const SETTLE_MS = 900;

async function shoot(page: Page, name: string, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: projectPath('docs/screenshots', `${name}.png`) });
}

// The README's pictures: the real app on the sample phone.
runCommand(async () => {
  const server = await serveApp();
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, deviceScaleFactor: 1.5 });
  const tap = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name, exact: true }).click();

  await page.goto(server.origin);
  await tap('Grant access');
  await tap('Allow');
  await tap('Scan now');
  await page.getByText('Last scan').waitFor();
  await shoot(page, 'dashboard', 'light');
  await tap(/^Media,/);
  await shoot(page, 'category', 'dark');
  await tap('Back');
  await tap('Free up space');
  await shoot(page, 'suggestions', 'light');
  await tap(/^Old chat media/);
  await tap(/^Select all/);
  await tap('Delete selected');
  await shoot(page, 'review', 'dark');

  await browser.close();
  server.close();
});
