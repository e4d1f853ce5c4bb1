import { reviewItemsOf } from '@/components/review/reviewItems';
import { planTo } from '@/services/operations/plan/plan';
import { ClearOut } from '@/services/operations/selection/clearOut';
import { offersOf } from '@/services/operations/selection/offers';
import { runAtOnce } from '@/services/platform/steps/steps';
import { monthsAgo } from '@/services/storage/query/age';

import { DAY, manyFiles, scanned, travelTo } from '../support/phone';
import { openSheet, tap, tickedIn } from '../support/selection';

const FILES = {
  'Download/a.apk': 30,
  'Download/b.apk': 20,
  'Download/c.pdf': 10,
  'Screenshots/d.png': 5,
};

afterEach(() => jest.restoreAllMocks());

function openPage(phone) {
  const offers = runAtOnce(offersOf(phone.index, phone.context, phone.app.savedLists.all.items));
  const page = new ClearOut(phone.app, phone.tools.lists, offers);
  const named = (...names) =>
    offers.filter(offer => names.includes(offer.name ?? offer.suggestion));
  return { page, offers, named };
}

test('the safest stands first, own files stand apart, and nothing starts ticked', async () => {
  const burst = manyFiles(3, i => `DCIM/${i}.jpg`);
  const phone = await scanned({ ...FILES, ...burst, 'Home/film.mp4': 6e8, '.trashed-1-e.jpg': 1 });
  const { page, offers } = openPage(phone);
  expect(
    offers.map(({ suggestion, holdsOwn }) => (holdsOwn ? `own ${suggestion}` : suggestion))
  ).toEqual([
    'installers',
    'oldDownloads',
    'oldScreenshots',
    'own trash',
    'own largeVideos',
    'own bursts',
  ]);
  expect(await tickedIn(phone, page)).toEqual([]);
  page.setOffers(offers, true);
  expect((await tickedIn(phone, page)).join()).not.toContain('DCIM');
});

test('several suggestions go to one review, grouped, with no file twice', async () => {
  const phone = await scanned(FILES);
  const { page, named } = openPage(phone);
  page.setOffers(named('installers', 'oldDownloads'), true);
  const sheet = await openSheet(phone, page, null);
  expect(runAtOnce(page.files())).toMatchObject({ fileCount: 3, bytes: 60 });
  expect(
    reviewItemsOf(sheet.review, 2).map(item => item.heading?.suggestion ?? phone.relative(item))
  ).toEqual(['installers', 'Download/a.apk', 'oldDownloads', 'Download/c.pdf']);
  sheet.set('Download/a.apk', false);
  sheet.set('Download/b.apk', false);
  sheet.set('Download/b.apk', true);
  expect(await sheet.confirm()).toMatchObject({
    action: 'delete',
    doneBytes: 30,
    subject: 'worthALook',
  });
  expect(Object.keys(phone.contents())).toEqual(['Download/a.apk', 'Screenshots/d.png']);
});

test('what is trimmed from one list does not come back with another, nor with "the same as last time"', async () => {
  const phone = await scanned(FILES);
  const { page, named } = openPage(phone);
  page.setOffers(named('installers', 'oldScreenshots'), true);
  await page.settled();
  tap(phone.tools.lists.open({ filter: { fromCamera: false, suggestion: 'installers' } }), 'a.apk');
  await page.settled();
  page.setOffers(named('oldDownloads'), true);
  expect(await tickedIn(phone, page)).toEqual(Object.keys(FILES).slice(1));
  await (await openSheet(phone, page)).confirm();

  phone.add('Screenshots/e.png');
  await (await phone.launch()).scan();
  const next = openPage(phone).page;
  next.setOffers(next.lastTime.offers, true);
  expect(await tickedIn(phone, next)).toEqual(['Screenshots/e.png']);
});

test('a file that was kept or restored stays out of a ticked row, after a restart too, until it is ticked by hand', async () => {
  const phone = await scanned(FILES);
  const tickAll = () => {
    const { page, offers } = openPage(phone);
    page.setOffers(offers, true);
    return page;
  };
  const sheet = await openSheet(phone, tickAll(), 'trash');
  sheet.set('Download/a.apk', false);
  const { placed } = await sheet.confirm();
  await phone.app.runner.confirm(
    planTo(
      'restore',
      placed.filter(({ path }) => path.endsWith('png')),
      null
    )
  );
  await phone.settled();
  await (await phone.launch()).scan();

  const { page, named } = openPage(phone);
  expect(page.lastTime.wasTrashed).toBe(true);
  page.setOffers(named('installers', 'oldDownloads', 'oldScreenshots'), true);
  expect(await tickedIn(phone, page)).toEqual([]);
  tap(phone.tools.lists.open({ filter: named('installers')[0].filter }), 'a.apk');
  await page.settled();
  expect(runAtOnce(page.standings()).get('oldDownloads/false')).toEqual({
    ticked: { fileCount: 1, bytes: 30 },
    keptCount: 0,
  });
});

function tickedByRow(phone, name) {
  const { page, named } = openPage(phone);
  page.setOffers(named(name), true);
  return tickedIn(phone, page);
}

const failing = (owner, method) => async phone => {
  const spy = jest.spyOn(phone[owner], method).mockRejectedValue(new Error('I/O'));
  (await phone.launch()).tools.lists.keep([{ path: phone.at('x'), sizeBytes: 1, modifiedAt: 1 }]);
  await phone.settled();
  spy.mockRestore();
};

test.each(
  Object.entries({
    'a full disk': failing('privateFiles', 'write'),
    'a full store': failing('store', 'setItem'),
    'a failed read': failing('privateFiles', 'readBytes'),
    'a year away': () => travelTo(Date.now() + 365 * DAY),
    'a shallow scan': async phone => (await phone.launch({ scanDepth: 1 })).scan(),
    'a move': phone => phone.rename('Download/a.apk', 'Download/Sub/other.apk'),
  })
)('a file stays kept through %s', async (_, event) => {
  const phone = await scanned(FILES);
  phone.tools.lists.keep(phone.find({ largerThan: 25 }));
  await phone.settled();
  await event(phone);
  await (await phone.launch({ scanDepth: null })).scan();
  expect(await tickedByRow(phone, 'installers')).toEqual(['Download/b.apk']);
});

test('ticking a copy of a kept file leaves that file kept', async () => {
  const alike = { sizeBytes: 30, modifiedAt: Date.now() - DAY };
  const phone = await scanned({ 'Download/a.apk': alike, 'Download/b.apk': alike });
  phone.tools.lists.keep(
    phone.find({ search: 'a.apk' }).filter(({ path }) => path.endsWith('/a.apk'))
  );
  const list = phone.tools.lists.open({ filter: {} });
  list.set(phone.find({ search: 'b' }), true);
  expect(await tickedIn(phone, list)).toEqual(['Download/b.apk']);
  await phone.settled();
  expect(await tickedByRow(phone, 'installers')).not.toContain('Download/a.apk');
});

test('what was kept on a full phone is saved once a cleanup has made room', async () => {
  const phone = await scanned(FILES);
  const { page, named } = openPage(phone);
  page.setOffers(named('installers'), true);
  const sheet = await openSheet(phone, page);
  const write = jest.spyOn(phone.privateFiles, 'write').mockRejectedValue(new Error('ENOSPC'));
  sheet.set('Download/a.apk', false);
  await phone.settled();
  write.mockRestore();
  await sheet.confirm();
  await phone.settled();
  await (await phone.launch()).scan();
  expect([await tickedByRow(phone, 'installers'), phone.find({ search: 'apk' }).length]).toEqual([
    [],
    1,
  ]);
});

test('no row is ticked until the kept files have been read', async () => {
  const phone = await scanned(FILES);
  phone.tools.lists.keep(phone.find({ largerThan: 25 }));
  await phone.settled();
  const read = jest.spyOn(phone.privateFiles, 'readBytes').mockRejectedValue(new Error('I/O'));
  await (await phone.launch()).scan();
  read.mockRestore();
  expect(await tickedByRow(phone, 'installers')).toEqual([]);
  await phone.settled();
  expect(await tickedByRow(phone, 'installers')).toEqual(['Download/b.apk']);
});

test('marks that could not be read do not come back for a file that was kept meanwhile', async () => {
  const phone = await scanned(FILES);
  await tickedByRow(phone, 'installers');
  await phone.settled();
  const read = jest.spyOn(phone.privateFiles, 'readBytes').mockRejectedValue(new Error('I/O'));
  await (await phone.launch()).scan();
  read.mockRestore();
  phone.tools.lists.keep(phone.find({ largerThan: 25 }));
  await phone.settled();
  await phone.launch();
  expect(await tickedIn(phone, openPage(phone).page)).toEqual([]);
});

test('unticking a row unticks its files in the others', async () => {
  const phone = await scanned(FILES);
  const { page, named } = openPage(phone);
  page.setOffers(named('installers', 'oldDownloads'), true);
  page.setOffers(named('installers'), false);
  expect(await tickedIn(phone, page)).toEqual(['Download/c.pdf']);
});

test('neither emptying the trash nor a move is offered for repeating', async () => {
  const phone = await scanned({ ...FILES, '.trashed-1-e.jpg': 1 });
  const { page, named } = openPage(phone);
  page.setOffers(named('installers', 'trash'), true);
  await page.settled();
  await page.confirmed('move');
  expect(page.lastTime.offers).toEqual([]);
  await page.confirmed('delete');
  page.setOffers(named('installers'), false);
  await page.settled();
  await page.confirmed('delete');
  expect(page.lastTime.offers).toEqual(named('installers'));
});

describe('a saved list', () => {
  const totalsOn = phone =>
    Object.fromEntries(
      openPage(phone).offers.flatMap(({ name, fileCount }) => (name ? [[name, fileCount]] : []))
    );

  test('keeps its age relative, and is empty once its folder or source is gone', async () => {
    const video = { sizeBytes: 9, modifiedAt: Date.now() - 80 * DAY };
    const phone = await scanned({ 'WhatsApp/Media/a.mp4': video, 'Trip/b.mp4': 1, 'c.mp4': 1 });
    const { savedLists } = phone.app;
    await savedLists.add('primary', 'Chat', {
      source: 'WhatsApp',
      type: 'video',
      before: monthsAgo(3),
    });
    await savedLists.add('primary', 'Trip', { beneath: [phone.at('Trip')], type: 'video' });
    await savedLists.add('primary', 'Rest', { outside: [phone.at('Trip')] });
    expect(totalsOn(await phone.launch())).toEqual({ Chat: 0, Trip: 1, Rest: 2 });
    travelTo(Date.now() + 20 * DAY);
    expect(totalsOn(phone)).toEqual({ Chat: 1, Trip: 1, Rest: 2 });
    phone.rename('Trip', 'Journey');
    phone.rename('WhatsApp', 'Kept');
    await phone.scan();
    expect([totalsOn(phone), phone.find().length]).toEqual([{ Chat: 0, Trip: 0, Rest: 0 }, 3]);
  });

  test('leaves out a month that was unticked in it', async () => {
    const phone = await scanned({
      'old.pdf': 1,
      'new.pdf': { sizeBytes: 2, modifiedAt: Date.now() },
    });
    await phone.app.savedLists.add('primary', 'Papers', { type: 'pdf' });
    await tickedByRow(phone, 'Papers');
    const list = phone.tools.lists.open({ filter: openPage(phone).named('Papers')[0].filter });
    const period = { from: Date.now() - DAY, before: Date.now() + DAY };
    list.dispatch({
      type: 'period',
      period,
      isTicked: false,
      seen: list.state.getState().ticked.list,
    });
    await phone.settled();
    expect(await tickedByRow(phone, 'Papers')).toEqual(['old.pdf']);
  });

  test('can be renamed and removed, and a bad name or a failed save changes nothing', async () => {
    const phone = await scanned(FILES);
    const { savedLists } = phone.app;
    const problems = [];
    for (const name of [' 旅行 🐊 ', 'Papers', ' ', 'PAPERS', 'x'.repeat(61)])
      problems.push(await savedLists.add('primary', name, { type: 'pdf' }));
    expect(problems).toEqual([null, null, 'noName', 'takenName', 'longName']);
    const [papers, trip] = savedLists.all.items;
    jest.spyOn(phone.store, 'setItem').mockRejectedValueOnce(new Error('I/O'));
    expect(await savedLists.rename(papers, 'Tax')).toBe('notSaved');
    expect(totalsOn(phone)).toEqual({ Papers: 1, '旅行 🐊': 1 });
    await savedLists.rename(papers, 'papers');
    await savedLists.remove(trip);
    expect(totalsOn(await phone.launch())).toEqual({ papers: 1 });
  });

  test('with a part that this release does not know is set aside, and not widened', async () => {
    const phone = await scanned(FILES);
    const data = { id: '1', order: 1, volumeId: 'primary', name: 'Odd', filter: { colour: 'red' } };
    phone.stored.set('savedList:1', JSON.stringify({ v: 3, data }));
    expect([totalsOn(await phone.launch()), phone.notices]).toEqual([{}, ['recordSetAside']]);
  });
});
