import { MemoryPhone, launchWith, manyFiles, scanned } from '../support/phone';

const statusOf = phone => phone.app.access.state.getState().status;

async function withoutAccess(apiLevel = 35) {
  const phone = new MemoryPhone({ 'a.jpg': 5 }, { apiLevel });
  phone.system.granted = false;
  phone.intents = [];
  phone.system.startActivity = async (action, params) =>
    void phone.intents.push([action.split('.').pop(), params?.data]);
  return phone.launch();
}

test('on Android 11 the all-files page decides', async () => {
  const phone = await withoutAccess();
  expect(statusOf(phone)).toBe('notAsked');
  await phone.app.access.request();
  expect([statusOf(phone), phone.intents]).toEqual([
    'denied',
    [['MANAGE_APP_ALL_FILES_ACCESS_PERMISSION', 'package:app.storagecleaner']],
  ]);
  phone.system.granted = true;
  await phone.app.resume();
  expect(statusOf(phone)).toBe('granted');
});

test('each missing settings page falls back to the next, and then to written steps', async () => {
  const phone = await withoutAccess();
  const record = phone.system.startActivity;
  phone.system.startActivity = (...intent) =>
    record(...intent).then(() => Promise.reject(new Error('No activity')));
  await phone.app.access.request();
  expect(phone.intents.map(([action]) => action)).toEqual([
    'MANAGE_APP_ALL_FILES_ACCESS_PERMISSION',
    'MANAGE_ALL_FILES_ACCESS_PERMISSION',
    'APPLICATION_DETAILS_SETTINGS',
  ]);
  expect(statusOf(phone)).toBe('manual');
});

test('on Android 10, after "don\'t ask again", trying again opens the app\'s settings', async () => {
  const phone = await withoutAccess(29);
  await phone.app.access.request();
  expect(statusOf(phone)).toBe('denied');
  phone.system.promptForReadWrite = async () => 'never_ask_again';
  await phone.app.access.request();
  expect([statusOf(phone), phone.intents]).toEqual(['blocked', []]);
  await phone.app.access.request();
  expect(phone.intents.map(([action]) => action)).toEqual(['APPLICATION_DETAILS_SETTINGS']);
});

test('without access no job reads storage', async () => {
  const phone = await withoutAccess();
  const calls = [];
  phone.beforeDiskCall = method => void calls.push(method);
  const { scanner, duplicates, cache } = phone.tools;
  for (const start of [
    () => scanner.scan(),
    () => duplicates.find(),
    () => cache.find(),
    () => phone.choose('a.jpg'),
  ]) {
    await expect(start()).rejects.toThrow('ACCESS_REMOVED');
  }
  expect([calls, phone.latest]).toEqual([[], undefined]);
});

test('access that goes in mid-scan fails the scan and keeps the last good snapshot', async () => {
  const phone = await scanned(manyFiles(3000, i => `a/${i}.jpg`));
  const { index } = phone;
  phone.onCall('nextBatch', 2, () => (phone.system.granted = false));
  await expect(phone.scan()).rejects.toThrow('ACCESS_REMOVED');
  expect(phone.app.scans.snapshots.items.map(s => [s.status, s.fileCount])).toEqual([
    ['failed', 0],
    ['done', 3000],
  ]);
  expect([statusOf(phone), phone.index === index]).toEqual(['removed', true]);
});

test('access removed while the app was dead is reported once', async () => {
  const phone = await launchWith({});
  phone.system.granted = false;
  expect(statusOf(await phone.launch())).toBe('removed');
  expect(statusOf(await phone.launch())).toBe('notAsked');
});
