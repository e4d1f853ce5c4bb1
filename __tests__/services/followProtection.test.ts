import { DeviceError } from '@/services/platform/device/errors';

import { CARD, launchWith, LONG_AGO, manyFiles, MB, MemoryPhone } from '../support/phone';
import { listed, protect, refusalOf, removable, stateOf } from '../support/protection';

const TAX = 'Download/Tax';
const JUNK = 'Download/junk.zip';
const FILES = {
  [`${TAX}/return.pdf`]: 11 * MB,
  [`${TAX}/Receipts/dentist.pdf`]: 12 * MB,
  [`${TAX}/Receipts/garage.pdf`]: 13 * MB,
  [`${TAX}/Receipts/landlord.pdf`]: 14 * MB,
  [JUNK]: 20 * MB,
};

async function withTaxProtected(files = {}, settings = null) {
  const phone = await launchWith({ ...FILES, ...files }, settings);
  await protect(phone, TAX);
  return phone;
}

const erase = (phone, relative) => phone.tree.remove(phone.at(relative));

function rename(phone, from, to) {
  const node = phone.node(from);
  erase(phone, from);
  phone.tree.put(phone.at(to), node);
}

/** Everything gets a new number, and a time that is later by `shift`. */
function copy(phone, from, to, shift = 0) {
  const node = phone.node(from);
  if (node.kind === 'file')
    phone.add(to, { sizeBytes: node.sizeBytes, modifiedAt: node.modifiedAt + shift });
  else
    for (const name of node.children.keys()) copy(phone, `${from}/${name}`, `${to}/${name}`, shift);
}

function copyAndErase(phone, from, to) {
  copy(phone, from, to, 3_600_000);
  erase(phone, from);
}

async function diskCallsOf(phone, act) {
  const calls = [];
  phone.beforeDiskCall = (method, args) => void calls.push({ method, args });
  await act();
  const argsOf = name => calls.filter(({ method }) => method === name).map(({ args }) => args);
  return { walkCount: argsOf('startWalk').length, inspected: argsOf('inspectFolders').flat(2) };
}

describe.each([
  ['renamed', rename],
  ['copied and deleted', copyAndErase],
])('a folder that is %s', (_how, move) => {
  test.each([
    [TAX, 'Download/Tax 2024', 'Download/Tax 2024'],
    [TAX, 'Documents/税金/🐊', 'Documents/税金/🐊'],
    [TAX, '.vault/Tax', '.vault/Tax'],
    ['Download', 'Old', 'Old/Tax'],
  ])('from %s to %s is protected before the scan shows', async (from, to, now) => {
    const phone = await withTaxProtected();
    move(phone, from, to);
    const offered = new Set();
    phone.tools.shown.state.subscribe(() =>
      [...removable(phone), ...phone.listed('oldDownloads')].forEach(path => offered.add(path))
    );
    await phone.scan();
    expect([...offered]).toEqual([expect.stringMatching(/junk/)]);
    expect(listed(await phone.launch())).toEqual([now]);
  });

  test('is refused with no scan, by a removal, the shredder and the cache tool', async () => {
    const moved = async () => {
      const phone = await withTaxProtected({ [`${TAX}/.thumbnails/1.jpg`]: 5 });
      move(phone, TAX, 'Pictures');
      return phone;
    };
    expect(await refusalOf(await moved(), 'Pictures/Receipts/garage.pdf')).toBe('PROTECTED');
    await expect((await moved()).choose('Pictures/return.pdf')).rejects.toThrow('PROTECTED');
    const phone = await moved();
    phone.add('DCIM/.thumbnails/2.jpg');
    expect(
      (await phone.tools.cache.find()).flatMap(({ files }) => files.map(phone.relative))
    ).toEqual(['DCIM/.thumbnails/2.jpg']);
  });

  test.each(['before', 'after'])(
    'shares its protection with a folder made under its old name %s the next scan',
    async when => {
      const phone = await withTaxProtected();
      move(phone, TAX, 'Papers');
      if (when === 'after') await phone.scan();
      phone.add(`${TAX}/new.pdf`);
      await phone.scan();
      expect([listed(phone), removable(phone)]).toEqual([[TAX, 'Papers'], [JUNK]]);
    }
  );

  test('stays out of the saved scan, which has it under its old name', async () => {
    const phone = await withTaxProtected();
    await phone.scan();
    move(phone, TAX, 'Papers');
    await phone.launch();
    expect([listed(phone), removable(phone)]).toEqual([['Papers'], [JUNK]]);
  });

  test('is found beyond the depth of the scan', async () => {
    const phone = await withTaxProtected({}, { scanDepth: 2 });
    move(phone, TAX, 'a/b/c/Tax');
    await phone.scan();
    expect(listed(phone)).toEqual(['a/b/c/Tax']);
  });

  test('is known by what it held at the last scan', async () => {
    const phone = await withTaxProtected();
    for (const name of ['dentist', 'garage', 'landlord']) {
      erase(phone, `${TAX}/Receipts/${name}.pdf`);
      phone.add(`${TAX}/Receipts/${name} 2.pdf`, name.length);
    }
    await phone.scan();
    move(phone, TAX, 'Papers');
    expect(listed(await phone.launch())).toEqual(['Papers']);
  });

  test('is followed again at each launch while nothing can be stored', async () => {
    const phone = await withTaxProtected();
    phone.store.setItem = () => Promise.reject(new Error('full'));
    move(phone, TAX, 'Papers');
    await (await phone.launch()).launch();
    expect([listed(phone), stateOf(phone).problem]).toEqual([['Papers'], 'unsaved']);
  });

  test.each(['an I/O error', 'lost access'])(
    'loses no file and no protection to %s at each call in turn',
    async fault => {
      for (let faultAt = 0, isReached = true; isReached; faultAt++) {
        const phone = await withTaxProtected();
        move(phone, TAX, 'Papers');
        phone.add(`${TAX}/new.pdf`);
        let count = 0;
        phone.beforeDiskCall = () => {
          if (count++ !== faultAt) return;
          if (fault === 'an I/O error') throw new DeviceError('IO');
          phone.system.granted = false;
        };
        await refusalOf(phone, 'Papers/return.pdf').catch(() => {});
        await phone.scan().catch(() => {});
        isReached = count > faultAt;
        phone.beforeDiskCall = () => {};
        phone.system.granted = true;
        await phone.launch();
        expect([faultAt, phone.has('Papers/return.pdf'), listed(phone)]).toEqual([
          faultAt,
          true,
          [TAX, 'Papers'],
        ]);
      }
    }
  );
});

test.each([
  ['a copy is made', phone => copy(phone, TAX, 'Copy'), [TAX]],
  [
    'a copy is made, and it is renamed into hiding',
    phone => {
      copy(phone, TAX, 'Copy');
      rename(phone, TAX, '.Tax');
    },
    ['.Tax'],
  ],
  [
    'it is renamed, and a sync app brings it back too',
    phone => {
      rename(phone, TAX, 'Papers');
      copy(phone, 'Papers', TAX);
    },
    [TAX, 'Papers'],
  ],
  [
    'it is renamed, and so is all that it holds',
    phone => {
      rename(phone, TAX, 'Papers');
      erase(phone, 'Papers/Receipts');
      rename(phone, 'Papers/return.pdf', 'Papers/2024.pdf');
    },
    ['Papers'],
  ],
  [
    'it is moved into a new folder of its own name',
    phone => rename(phone, TAX, `${TAX}/2024`),
    [TAX, `${TAX}/2024`],
  ],
  [
    'a copy is made, and its own files are rearranged',
    phone => {
      copy(phone, TAX, 'Copy');
      rename(phone, `${TAX}/Receipts`, `${TAX}/2024/Receipts`);
    },
    [TAX],
  ],
  ['one file is moved out', phone => rename(phone, `${TAX}/return.pdf`, 'Out/return.pdf'), [TAX]],
  [
    'its files are moved and its folders left',
    phone => {
      for (const path of Object.keys(FILES)) rename(phone, path, path.replace(TAX, 'Papers'));
    },
    [TAX, 'Papers'],
  ],
  [
    'most files are put among many others',
    phone => {
      for (let i = 0; i < 20; i++) phone.add(`Documents/${i}.pdf`);
      rename(phone, `${TAX}/Receipts`, 'Documents/Receipts');
    },
    [TAX],
  ],
  [
    'it is deleted, and another folder gets its number',
    phone => {
      phone.add('Other/a.txt');
      phone.node('Other').inode = phone.node(TAX).inode;
      erase(phone, TAX);
    },
    [`${TAX}: unanswered`],
  ],
])('what is protected after %s', async (_what, change, expected) => {
  const phone = await withTaxProtected();
  change(phone);
  await phone.scan();
  expect(listed(phone)).toEqual(expected);
  expect(
    ['Copy', 'Other'].filter(name => phone.app.protectedFolders.covers(phone.at(name)))
  ).toEqual([]);
});

test('an empty folder is followed by its number', async () => {
  const phone = await launchWith({ 'Inbox/': 0 });
  await protect(phone, 'Inbox');
  rename(phone, 'Inbox', 'Scans');
  await expect(phone.app.guard.removeFolder(phone.at('Scans'))).rejects.toThrow('PROTECTED');
});

test('Maß renamed MAẞ is protected by its path alone', async () => {
  const phone = await launchWith({ 'Maß/a.jpg': 1 });
  await protect(phone, 'Maß');
  phone.stored.delete('protectionDetails');
  rename(phone, 'Maß', 'MAẞ');
  await (await phone.launch()).scan();
  expect([listed(phone), removable(phone)]).toEqual([['MAẞ'], []]);
  expect(await refusalOf(phone, 'MAẞ/a.jpg')).toBe('PROTECTED');
});

test('a card that is out has lost nothing, and comes back with new numbers, times and names', async () => {
  const phone = await launchWith({});
  const insertWith = async (folder, modifiedAt) => {
    phone.insertCard();
    phone.tree.remove(`${CARD}/Trip`);
    phone.tree.addFile(`${CARD}/${folder}/a.jpg`, { sizeBytes: 7, modifiedAt });
    await phone.app.resume();
    await phone.settled();
  };
  await insertWith('Trip', LONG_AGO);
  await phone.app.protectedFolders.protect(`${CARD}/Trip`);
  phone.onCall('inspectFolders', 1, () => phone.pullCard());
  expect(listed(await phone.launch())).toEqual(['Trip']);
  expect(listed(await phone.launch())).toEqual(['Trip']);
  await insertWith('Italy', LONG_AGO + 3_600_000);
  expect(listed(phone)).toEqual(['Italy']);
});

describe('a second mount', () => {
  const mount = (phone, source) => phone.tree.put(phone.at('View'), phone.node(source));

  test.each([
    [TAX, [JUNK]],
    [`${TAX}/Receipts`, [JUNK]],
    ['Download', [JUNK, 'View/junk.zip']],
  ])('of %s offers no protected file, also after a restart', async (source, expected) => {
    const phone = await withTaxProtected();
    mount(phone, source);
    await phone.scan();
    expect([removable(phone), removable(await phone.launch())]).toEqual([expected, expected]);
  });

  test('is refused with no scan, and is an ordinary folder once it is unmounted', async () => {
    const phone = await withTaxProtected();
    mount(phone, TAX);
    expect(await refusalOf(phone, 'View/Receipts/garage.pdf')).toBe('PROTECTED');
    erase(phone, 'View');
    phone.add('View/a.txt');
    await phone.scan();
    expect(removable(phone)).toEqual([JUNK, 'View/a.txt']);
  });
});

describe('a folder that cannot be found', () => {
  test('is reported through restarts until the user answers, and its path stays protected', async () => {
    const phone = await withTaxProtected();
    erase(phone, TAX);
    expect(listed(await (await phone.launch()).launch())).toEqual([`${TAX}: unanswered`]);
    await phone.app.protectedFolders.acceptLost(stateOf(phone).protections[0]);
    await phone.launch();
    expect((await diskCallsOf(phone, () => phone.scan())).walkCount).toBe(1);
    expect(listed(phone)).toEqual([`${TAX}: accepted`]);
    phone.add(`${TAX}/new.pdf`);
    expect(await refusalOf(phone, `${TAX}/new.pdf`)).toBe('PROTECTED');
  });

  test.each([TAX, 'Papers'])('is no longer reported when it turns up at %s', async path => {
    const phone = await withTaxProtected();
    erase(phone, TAX);
    await phone.scan();
    for (const [name, size] of Object.entries(FILES)) phone.add(name.replace(TAX, path), size);
    await phone.scan();
    expect([listed(phone), removable(phone)]).toEqual([[path], [JUNK]]);
  });

  test.each([true, false])(
    'is not a new one of its name (reported first: %s)',
    async isReported => {
      const phone = await withTaxProtected();
      erase(phone, TAX);
      if (isReported) await phone.scan();
      phone.add(`${TAX}/`);
      await phone.scan();
      expect(listed(await phone.launch())).toEqual([`${TAX}: unanswered`]);
      for (const [name, size] of Object.entries(FILES))
        phone.add(name.replace(TAX, `${TAX} 2024`), size);
      await phone.scan();
      expect([listed(phone), removable(phone)]).toEqual([[TAX, `${TAX} 2024`], [JUNK]]);
    }
  );

  test('is not one that is deep, hidden or closed', async () => {
    const phone = await withTaxProtected({ '.vault/Keep/a': 1, 'Shut/a': 2 }, { scanDepth: 1 });
    await protect(phone, '.vault/Keep');
    await protect(phone, 'Shut');
    phone.node('Shut').refuses = 'reading';
    await phone.scan();
    expect(listed(phone)).toEqual(['.vault/Keep', TAX, 'Shut']);
  });
});

describe('what is stored', () => {
  const LIST = [{ volumeId: 'primary', path: TAX }];

  test('is the list in its released shape, and details that name no file', async () => {
    const { stored } = await withTaxProtected(manyFiles(5000, i => `${TAX}/${i % 7}/${i}.pdf`));
    expect(JSON.parse(stored.get('protectedFolders'))).toEqual({ v: 3, data: LIST });
    expect(stored.get('protectionDetails')).not.toMatch(/pdf|return|Receipts/i);
    expect(stored.get('protectionDetails').length).toBeLessThan(2000);
  });

  test.each([1, 2])('by format %i can be followed from the moment there is access', async v => {
    const phone = new MemoryPhone(FILES);
    phone.stored.set('protectedFolders', JSON.stringify({ v, data: LIST }));
    phone.system.granted = false;
    expect(listed(await phone.launch())).toEqual([TAX]);
    phone.system.granted = true;
    await phone.app.access.recheck();
    await phone.settled();
    rename(phone, TAX, 'Papers');
    expect(listed(await phone.launch())).toEqual(['Papers']);
  });

  test('protects by path when the details can be neither read nor written', async () => {
    const phone = await withTaxProtected();
    const { setItem } = phone.store;
    phone.stored.set('protectionDetails', '{"v":2,"da');
    phone.store.setItem = (key, text) =>
      key.includes('protectionDetails') ? Promise.reject(new Error('busy')) : setItem(key, text);
    expect(stateOf(await phone.launch()).problem).toBeNull();
    expect(await refusalOf(phone, `${TAX}/return.pdf`)).toBe('PROTECTED');
    expect([await refusalOf(phone, JUNK), phone.has(JUNK)]).toEqual([undefined, false]);
  });
});

test('ending a protection twice ends one, and Undo knows its folder under a new name', async () => {
  const phone = await withTaxProtected({ 'Music/a.mp3': 1 });
  await protect(phone, 'Music');
  const { protectedFolders } = phone.app;
  const [tax] = stateOf(phone).protections;
  await Promise.all([protectedFolders.unprotect(tax), protectedFolders.unprotect(tax)]);
  expect([listed(phone), stateOf(phone).ended]).toEqual([['Music'], [tax]]);
  rename(phone, TAX, 'Papers');
  await protectedFolders.undoUnprotect(tax);
  expect([stateOf(phone).ended, listed(await phone.launch())]).toEqual([[], ['Music', 'Papers']]);
});

describe('the cost', () => {
  const MANY = manyFiles(1000, i => `Movies/${i % 5}/${i}.mp4`);
  const scanAndRemove = phone =>
    diskCallsOf(phone, async () => {
      await phone.scan();
      expect((await phone.remove(...Object.keys(MANY))).doneCount).toBe(1000);
    });

  test('is nothing with no protected folder', async () => {
    expect(await scanAndRemove(await launchWith(MANY))).toEqual({ walkCount: 1, inspected: [] });
  });

  test('is one look at each folder of a plan, and no list is made again', async () => {
    const phone = await withTaxProtected(MANY);
    const { folders } = stateOf(phone);
    phone.add(`${TAX}/new.pdf`);
    const { walkCount, inspected } = await scanAndRemove(phone);
    expect([walkCount, inspected.filter(path => path.includes('Movies')).length]).toEqual([1, 6]);
    expect(stateOf(phone).folders).toBe(folders);
  });
});

describe('a folder on a card that was protected while empty', () => {
  const INBOX = `${CARD}/Inbox`;

  function makeInbox({ tree }, modifiedAt) {
    tree.addFolder(INBOX);
    tree.find(INBOX).modifiedAt = modifiedAt;
  }

  async function withInboxProtected() {
    const phone = new MemoryPhone();
    phone.insertCard();
    makeInbox(phone, LONG_AGO);
    await (await phone.launch()).app.protectedFolders.protect(INBOX);
    return phone;
  }

  test('is reported until the user answers, once another has its name', async () => {
    const phone = await withInboxProtected();
    phone.tree.addFile(`${INBOX}/a.jpg`, { sizeBytes: 7 });
    phone.tree.put(`${CARD}/Scans`, phone.tree.find(INBOX));
    phone.tree.remove(INBOX);
    makeInbox(phone, LONG_AGO + 62_000);
    expect(listed(await (await phone.launch()).launch())).toEqual(['Inbox: unanswered']);
    await phone.app.protectedFolders.acceptLost(stateOf(phone).protections[0]);
    expect(listed(await phone.launch())).toEqual(['Inbox']);
  });

  test.each([0, 3_600_000])(
    'is not reported after a remount that shifts times by %i',
    async shift => {
      const phone = await withInboxProtected();
      phone.pullCard();
      phone.insertCard();
      makeInbox(phone, LONG_AGO + shift);
      expect(listed(await phone.launch())).toEqual(['Inbox']);
    }
  );
});

test("a scan's Cancel ends the search for a moved folder, and changes nothing", async () => {
  const phone = await withTaxProtected();
  const { id } = await phone.scan();
  rename(phone, TAX, '.vault/Tax');
  phone.onCall('startWalk', 2, () => phone.tools.scanner.cancel());
  expect((await phone.scan()).status).toBe('cancelled');
  expect([listed(phone), phone.snapshot.id]).toEqual([[TAX], id]);
  await phone.scan();
  expect(listed(phone)).toEqual(['.vault/Tax']);
});

test('Stop ends the search for a moved folder, and nothing goes', async () => {
  const phone = await withTaxProtected();
  await phone.scan();
  rename(phone, TAX, 'Papers');
  phone.onCall('startWalk', 1, () => phone.app.runner.task.cancel());
  expect(await phone.remove(JUNK)).toMatchObject({ stoppedBy: 'CANCELLED', failures: [] });
  expect([listed(phone), phone.has(JUNK)]).toEqual([[TAX], true]);
});
