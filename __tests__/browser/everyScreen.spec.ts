import { AxeBuilder } from '@axe-core/playwright';

import { projectPath } from '@/scripts/lib/project';

import { expect, test } from './app';
import { tour } from './tour';

/** Runs in the page. Heatmap tiles are exempt: their area is the information. */
function findLayoutFaults() {
  const faults = [];
  const isHidden = element =>
    element.closest('[aria-hidden=true], [inert]') || !element.checkVisibility();
  const controls = '[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], input';
  for (const control of document.querySelectorAll(controls)) {
    if (isHidden(control) || getComputedStyle(control).position === 'absolute') continue;
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) faults.push(`small: ${control.ariaLabel}`);
  }
  for (const text of document.querySelectorAll('[dir=auto]')) {
    const { left, right, width } = text.getBoundingClientRect();
    const scrollsSideways = text.closest('[data-testid=sideways]');
    if (isHidden(text) || scrollsSideways || width === 0) continue;
    if (left < 0 || right > innerWidth + 0.5) faults.push(`off screen: ${text.textContent}`);
  }
  return faults;
}

const SETUPS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 640 } },
  'large-text': { viewport: { width: 320, height: 640 }, query: '?fontScale=2' },
  landscape: { viewport: { width: 760, height: 360 }, colorScheme: 'dark' },
  german: { viewport: { width: 320, height: 640 }, language: 'de-DE' },
  arabic: { language: 'ar-EG' },
};

for (const [setup, { query = '', language, ...browser }] of Object.entries(SETUPS)) {
  test.describe(() => {
    test.use(browser);

    test(`every screen is accessible and holds its layout: ${setup}`, async ({ app, page }) => {
      test.slow();
      const faults = [];
      await tour(app, query, async screen => {
        // The tour knows its way in English, so the phone changes its language for each look.
        if (language) await app.setPhoneLanguage(language);
        // Lets a pressed control fade back.
        await page.waitForTimeout(250);
        await page.screenshot({ path: projectPath('.cache/screens', setup, `${screen}.png`) });
        const found = await page.evaluate(findLayoutFaults);
        if (setup === 'light' || setup === 'dark') {
          const { violations } = await new AxeBuilder({ page }).analyze();
          const grave = violations.filter(
            ({ impact }) => impact === 'serious' || impact === 'critical'
          );
          found.push(...grave.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`));
        }
        faults.push(...found.map(fault => `${screen}: ${fault}`));
        if (language) await app.setPhoneLanguage('en-US');
      });
      expect(faults).toEqual([]);
    });
  });
}
