import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getDocumentAsync } from 'expo-document-picker';
import { getInfoAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { startActivityAsync } from 'expo-intent-launcher';
import { PermissionsAndroid, Platform } from 'react-native';

import { connectDevice } from '@/services/platform/device/connect';

// The phone's own wiring, with Expo's libraries and the native module mocked.

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.json').expo }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ assets: null })),
}));
jest.mock('expo-file-system/legacy', () => ({
  documentDirectory: 'file:///data/files/',
  getInfoAsync: jest.fn(async () => ({ exists: false })),
  makeDirectoryAsync: jest.fn(async () => {}),
  writeAsStringAsync: jest.fn(async () => {}),
}));
jest.mock('expo-file-system', () => ({
  /** A disk with room for three bytes. */
  File: class {
    write(bytes) {
      this.size = Math.min(3, bytes.length);
    }
  },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    contentUriOf: async () => 'content://viewer/file',
    getStats: async root => ({ totalBytes: root.length, freeBytes: 4 }),
  }),
}));

const READ = 'android.permission.READ_EXTERNAL_STORAGE';
const WRITE = 'android.permission.WRITE_EXTERNAL_STORAGE';

function deviceOn(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return connectDevice();
}

test('Android 10 needs both read and write access', async () => {
  const device = deviceOn(29);
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async name => name === READ);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ [READ]: 'granted', [WRITE]: 'never_ask_again' });
  expect([await device.hasAccess(), await device.requestAccess()]).toEqual([false, 'blocked']);
});

test("Android 11 opens this package's all-files page", async () => {
  await deviceOn(30).requestAccess();
  expect(startActivityAsync).toHaveBeenLastCalledWith(
    'android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION',
    {
      data: 'package:app.storagecleaner',
    }
  );
});

test('the picker makes no copy, a viewer may only read, and names are encoded', async () => {
  const device = deviceOn(35);
  await device.pickDocument();
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
  await device.openInViewer('/storage/a.jpg', 'image/jpeg');
  expect(startActivityAsync).toHaveBeenLastCalledWith('android.intent.action.VIEW', {
    data: 'content://viewer/file',
    type: 'image/jpeg',
    flags: 1,
  });
  await device.exists('/storage/a#1 100%.jpg');
  expect(getInfoAsync).toHaveBeenCalledWith('file:///storage/a%231%20100%25.jpg');
});

test('a double tap is not taken for a missing viewer', async () => {
  const open = () => deviceOn(35).openInViewer('/storage/a.jpg', 'image/jpeg');
  startActivityAsync.mockRejectedValueOnce({ code: 'E_ACTIVITY_ALREADY_STARTED' });
  expect(await open()).toBe(true);
  startActivityAsync.mockRejectedValueOnce({ code: 'ERR_UNEXPECTED' });
  expect(await open()).toBe(false);
});

test("the saved index lies in the app's own files, and a write that is cut short fails", async () => {
  const { privateFiles } = deviceOn(35);
  await privateFiles.write('a.txt', '/names');
  expect(writeAsStringAsync).toHaveBeenCalledWith('file:///data/files/scans/a.txt', '/names');
  await privateFiles.write('a.bin', new Uint8Array(3));
  await expect(privateFiles.write('a.bin', new Uint8Array(8))).rejects.toMatchObject({
    code: 'NO_SPACE',
  });
  await expect(privateFiles.md5Of('gone')).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('the calendar gives the chosen day, or nothing', async () => {
  DateTimePickerAndroid.open
    .mockImplementationOnce(({ onValueChange }) => onValueChange({}, new Date(1e12)))
    .mockImplementationOnce(({ onDismiss }) => onDismiss());
  expect([await deviceOn(35).pickDate(), await deviceOn(35).pickDate()]).toEqual([1e12, null]);
});

test('primary storage is measured at its own root, since it may be an adopted card', async () => {
  expect(await deviceOn(35).capacityOf({ root: '/storage/emulated/0', isPrimary: true })).toEqual({
    totalBytes: 19,
    usedBytes: 15,
    freeBytes: 4,
  });
});

test('an uncaught error is saved before it ends the process', async () => {
  const crash = jest.fn();
  const original = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(crash);
  let finishSaving;
  deviceOn(35).onUncaught(() => new Promise(resolve => (finishSaving = resolve)));
  const error = new TypeError();
  ErrorUtils.getGlobalHandler()(error, true);
  expect(crash).not.toHaveBeenCalled();
  await finishSaving();
  expect(crash).toHaveBeenCalledWith(error, true);
  ErrorUtils.setGlobalHandler(original);
});

describe('a rejection that nothing handles', () => {
  // Hermes's promises and their tracker are built from this package.
  const HermesPromise = jest.requireActual('promise/setimmediate/es6-extensions');
  const tracker = jest.requireActual('promise/setimmediate/rejection-tracking');
  const original = ErrorUtils.getGlobalHandler();
  const error = new Error('lost');

  function savedWhen({ isDevelopment }) {
    const save = jest.fn(async () => {});
    const build = jest.replaceProperty(global, '__DEV__', isDevelopment);
    deviceOn(35).onUncaught(save);
    build.restore();
    HermesPromise.reject(error);
    HermesPromise.reject(new Error('handled')).catch(() => {});
    jest.runAllTimers();
    return save.mock.calls;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    global.HermesInternal = { enablePromiseRejectionTracker: tracker.enable };
  });

  afterEach(() => {
    tracker.disable();
    delete global.HermesInternal;
    ErrorUtils.setGlobalHandler(original);
    jest.useRealTimers();
  });

  test('is saved in a release', () =>
    expect(savedWhen({ isDevelopment: false })).toEqual([[error]]));

  test("is left to React Native's tracker in development", () => {
    const onUnhandled = jest.fn();
    tracker.enable({ allRejections: true, onUnhandled });
    expect(savedWhen({ isDevelopment: true })).toEqual([]);
    expect(onUnhandled.mock.calls).toEqual([[expect.any(Number), error]]);
  });
});
