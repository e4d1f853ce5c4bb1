import { expect, test } from './app';

test('a rejection and a throw that nothing catches reach the error log', async ({ app, page }) => {
  await app.open();
  await expect(app.control('Scan now')).toBeEnabled();
  // Any other test fails on an uncaught error.
  await page.removeAllListeners('pageerror');
  await page.addScriptTag({
    content: `Promise.reject(new RangeError('Lost rejection'));
      setTimeout(() => { throw new TypeError('Lost throw'); });`,
  });
  await expect
    .poll(async () => (await app.records('error:')).map(({ text }) => text.split('\n')[0]).sort())
    .toEqual(['RangeError: Lost rejection', 'TypeError: Lost throw']);
});
