import { test as base, expect } from '@playwright/test';

import { bindHost } from '@/scripts/host/bindHost';
import { startEngineProcess } from '@/scripts/host/engineProcess';
import { createHostDisk } from '@/scripts/host/hostDisk';
import { serveApp } from '@/scripts/lib/serveApp';
import { callDisk, forwardingDisk } from '@/simulator/disk';

import { TempFolder } from '../support/tempFolder';

export { expect };
export const INTERNAL = '/storage/emulated/0';

/** The app in a page, as a person operates it. */
class App {
  /** Called before each call to the real disk, which waits for it. */
  beforeDiskCall = async (_method, _args) => {};

  constructor(page, origin, engine) {
    Object.assign(this, { page, origin, engine });
  }

  /** On `folder`'s real files when there is one, and else on the sample phone. */
  async open({ path = '/', granted = true, folder = null, card = null, records = {} } = {}) {
    if (folder) {
      const disk = createHostDisk([folder.root].concat(card?.root ?? []), this.engine());
      const observed = forwardingDisk(async (method, args) => {
        await this.beforeDiskCall(method, args);
        return callDisk(disk, method, args);
      });
      await bindHost(this.page, this.origin, observed);
    }
    const items = Object.entries(records).map(([key, data]) => [
      key,
      JSON.stringify({ v: 2, data }),
    ]);
    if (granted) items.push(['simulator:access', 'granted']);
    await this.page.addInitScript(seeds => {
      if (sessionStorage.seeded) return;
      sessionStorage.seeded = true;
      seeds.forEach(([key, value]) => localStorage.setItem(key, value));
    }, items);
    await this.page.goto(this.origin + path);
  }

  /** Holds back the matching calls to the real disk until the returned function is called. */
  holdDisk(matches) {
    let release;
    const released = new Promise(resolve => (release = resolve));
    this.beforeDiskCall = async (method, args) => void (matches(method, args) && (await released));
    return release;
  }

  control(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  async tap(name, role = 'button') {
    await this.control(name, role).click();
  }

  /** The Keep or Remove of one copy in a group of duplicates. */
  mark(path, name) {
    return this.control(path, 'radiogroup').getByRole('radio', { name });
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  async seesFigures(figures) {
    for (const [label, value] of Object.entries(figures)) {
      await expect(this.control(`${label}: ${value}`, 'group')).toBeVisible();
    }
  }

  /** Scrolls a list that draws only the rows in view until this one is there. */
  async scrollTo(locator) {
    await expect(async () => {
      // A row can be drawn again elsewhere while it is being scrolled to.
      if (await locator.count()) return locator.first().scrollIntoViewIfNeeded({ timeout: 2000 });
      const { width, height } = this.page.viewportSize();
      await this.page.mouse.move(width / 2, height / 2);
      await this.page.mouse.wheel(0, 400);
      throw new Error(`Not drawn: ${locator}`);
    }).toPass({ intervals: [100], timeout: 30_000 });
    return locator.first();
  }

  async scan() {
    const savedIds = async () =>
      (await this.records('index:')).map(({ snapshotId }) => snapshotId).sort();
    await expect(this.control('Scan now')).toBeEnabled();
    const before = await savedIds();
    await this.tap('Scan now');
    await expect.poll(savedIds).not.toEqual(before);
    await expect(this.control('Scan now')).toBeEnabled();
  }

  /** Nothing may fail unless `figures` say so. */
  async confirm(figures) {
    await this.tap('Confirm');
    await this.seesFigures(figures);
    if (!figures.Failed) await expect(this.control(/^Failed: /, 'group')).toHaveCount(0);
  }

  async chooseToDelete() {
    await this.tap(/^Delete for good, Frees .+ now$/, 'radio');
  }

  /** For the user's own files, on which Review starts on the trash. */
  async deleteForGood(figures) {
    await this.chooseToDelete();
    await this.confirm(figures);
  }

  async chooseToShred(...steps) {
    await this.tap('Choose file');
    for (const step of steps) await this.tap(step);
  }

  async startShred(passes, typed = 'SHRED') {
    await this.tap(passes, 'radio');
    await this.control('Type SHRED to confirm', 'textbox').fill(typed);
    await this.tap('Shred file');
  }

  /** What Android does when the user comes back from another app. */
  async returnToForeground() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /* eslint-disable no-extend-native -- a fault for which the app needs no hook */
  /** Makes the row of one of the sample phone's largest files throw as it is drawn. */
  async breakLists() {
    await this.page.evaluate(() => {
      const { test: matches } = RegExp.prototype;
      window.mendLists = () => (RegExp.prototype.test = matches);
      RegExp.prototype.test = function (text) {
        if (String(text).includes('VID_wedding'))
          throw new TypeError("Cannot read property 'Holiday.mp4'");
        return matches.call(this, text);
      };
    });
  }

  /* eslint-enable no-extend-native */

  async mendLists() {
    await this.page.evaluate(() => window.mendLists());
  }

  async fillStore() {
    await this.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
      };
    });
  }

  async setPhoneLanguage(tag) {
    await this.page.evaluate(value => {
      Object.defineProperty(navigator, 'languages', { value: [value], configurable: true });
      dispatchEvent(new Event('languagechange'));
    }, tag);
    await expect(this.page.locator(`#root [lang=${tag.slice(0, 2)}]`).first()).toBeAttached();
  }

  async setAccess(answer) {
    await this.page.evaluate(value => localStorage.setItem('simulator:access', value), answer);
  }

  /** The stored records with this prefix, newest first. */
  async records(prefix) {
    const texts = await this.page.evaluate(
      start =>
        Object.keys(localStorage)
          .filter(key => key.startsWith(start))
          .map(key => localStorage.getItem(key)),
      prefix
    );
    return texts.map(text => JSON.parse(text).data).sort((a, b) => b.order - a.order);
  }
}

/* eslint-disable no-empty-pattern, react-hooks/rules-of-hooks -- Playwright's fixture syntax */
async function withTempFolder({}, use) {
  const folder = new TempFolder();
  await use(folder);
  folder.dispose();
}

export const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await serveApp();
      await use(server);
      server.close();
    },
    { scope: 'worker' },
  ],
  folder: withTempFolder,
  card: withTempFolder,
  app: async ({ page, server }, use) => {
    const crashes = [];
    page.on('pageerror', error => crashes.push(error.message));
    let engine;
    await use(new App(page, server.origin, () => (engine ??= startEngineProcess())));
    engine?.close();
    expect(crashes).toEqual([]);
  },
});
