import { lightPalette } from '@/theme/colors';

import { launchChromium } from './lib/chromium';
import { runCommand } from './lib/command';
import { projectPath } from './lib/project';

const SIZE = 1024;
const { accent, onAccent, card } = lightPalette;

/** A pie with one slice lifted out, inside the 66 of 108 units that every launcher shows. */
function mark(body: string, slice: string): string {
  return `<g stroke-width="4" stroke-linejoin="round">
    <path d="M52 56V36a20 20 0 1 0 20 20z" fill="${body}" stroke="${body}"/>
    <path d="M60 48V31a17 17 0 0 1 17 17z" fill="${slice}" stroke="${slice}"/></g>`;
}

const DRAWINGS = {
  icon: `<rect width="108" height="108" rx="24" fill="${accent}"/><g transform="translate(-16 -16) scale(1.3)">${mark(onAccent, card)}</g>`,
  'icon-foreground': mark(onAccent, card),
  'icon-monochrome': mark(onAccent, onAccent),
  splash: `<circle cx="54" cy="54" r="44" fill="${accent}"/>${mark(onAccent, card)}`,
};

runCommand(async () => {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 108 108" style="display:block">${drawing}</svg>`
    );
    await page.screenshot({ path: projectPath('assets', `${name}.png`), omitBackground: true });
  }
  await browser.close();
});
