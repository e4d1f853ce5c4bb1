import { bindHost } from './host/bindHost';
import { startEngineProcess } from './host/engineProcess';
import { createHostDisk, resolveCard, resolveFolder } from './host/hostDisk';
import { launchChromium, PHONE_VIEWPORT } from './lib/chromium';
import { runCommand } from './lib/command';
import { installPrograms } from './lib/programs';
import { serveApp } from './lib/serveApp';

runCommand(async () => {
  const args = process.argv.slice(2);
  if (args.length < 1 || args.length > 2) throw new Error('Usage: npm run preview -- DIR [CARD]');
  const root = resolveFolder(args[0]);
  const roots = [root, ...args.slice(1).map(card => resolveCard(root, card))];
  if (process.platform === 'linux' && !process.env.DISPLAY && !process.env.WAYLAND_DISPLAY) {
    throw new Error('The preview needs a display. Without one, use npm run headless.');
  }
  installPrograms('java', 'chromium');

  const engine = startEngineProcess();
  const server = await serveApp();
  const browser = await launchChromium(false);
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, colorScheme: null });
  await bindHost(page, server.origin, createHostDisk(roots, engine));
  console.log(`The app now runs on ${roots.join(' and ')}`);
  console.log(
    'DELETIONS ARE REAL: what you remove or shred there is gone. Close the window to stop.'
  );
  await page.goto(server.origin);

  await page.waitForEvent('close', { timeout: 0 });
  await browser.close();
  server.close();
  engine.close();
});
