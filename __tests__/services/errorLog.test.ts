import { reasonOf } from '@/locales/phrases';
import * as fc from 'fast-check';

import { DeviceError } from '@/services/platform/device/errors';
import { describeError } from '@/services/platform/errors/describeError';

import { launchWith, ROOT, scanned } from '../support/phone';

const logged = phone => phone.app.errorLog.entries.items.map(({ text }) => text.split('\n')[0]);
const failWith = (phone, method, error) => phone.onCall(method, 1, () => Promise.reject(error));
const withStack = (error, frames) =>
  Object.assign(error, { stack: [`${error.name}: ${error.message}`, ...frames].join('\n') });

test("a fault of the app's own is not blamed on the storage", () => {
  expect(reasonOf(new TypeError('undefined is not a function'))).toBe(
    'Something went wrong in the app'
  );
  expect(reasonOf(new DeviceError('IO'))).toBe('The storage reported an error');
});

test('a description keeps the kind of error and its place in the bundle', () => {
  const onHermes = withStack(new TypeError("Cannot read property 'size' of undefined"), [
    '    at listFolder (address at index.android.bundle:1:48213)',
    '    at ?anon_0_scan (address at index.android.bundle:1:907)',
    '    at next (native)',
  ]);
  expect(describeError(onHermes)).toBe(
    'TypeError: Cannot read property\n  at listFolder:1:48213\n  at ?anon_0_scan:1:907\n  at next'
  );
  const fromExpo = withStack(
    Object.assign(
      new Error(
        `Call to function 'StorageBridge.inspectFile' has been rejected.\n→ Caused by: java.nio.file.FileSystemException: ${ROOT}/Divorce papers.pdf: I/O error`
      ),
      { code: 'IO' }
    ),
    []
  );
  expect(describeError(fromExpo)).toBe(
    'Error: IO: StorageBridge.inspectFile: java.nio.file.FileSystemException'
  );
});

test("no description holds a file's name, wherever the error has it", () => {
  const shapes = [
    name => new Error(name),
    name => new Error(`ENOENT: ${ROOT}/${name}`),
    name => new Error(`a\n    at ${name} (x:1:2)`),
    name => new TypeError(`Cannot read property '${name}' of undefined`),
    name => new TypeError(`Invalid URL: ${name}`),
    name => new RangeError(`${name}.jpg is too long`),
    name => Object.assign(new Error('x'), { code: `${ROOT}/${name}` }),
    name => name,
    name => ({ path: name }),
  ];
  const names = fc.tuple(fc.string(), fc.string()).map(([a, b]) => `${a}Secret${b}`);
  fc.assert(
    fc.property(names, fc.constantFrom(...shapes), (name, shape) => {
      expect(describeError(shape(name))).not.toContain('Secret');
    }),
    { seed: 14, numRuns: 500 }
  );
});

test('faults in a scan, a cleanup and a shred are kept, also over a restart', async () => {
  const phone = await scanned({ 'a.pdf': 5 });
  failWith(phone, 'nextBatch', new RangeError('Invalid array length'));
  await expect(phone.scan()).rejects.toThrow(RangeError);
  failWith(phone, 'unlinkFiles', new TypeError('undefined is not a function'));
  expect((await phone.remove('a.pdf')).failures[0].reason).toBe('UNEXPECTED');
  failWith(phone, 'syncFile', new DeviceError('IO', phone.at('a.pdf')));
  expect((await phone.shred('a.pdf')).error).toBe('IO');
  expect(logged(await phone.launch())).toEqual([
    'Error: IO',
    'TypeError: undefined is not a function',
    'RangeError: Invalid array length',
  ]);
});

test('what the app expects is not kept', async () => {
  const phone = await scanned({ 'a.pdf': 5 });
  failWith(phone, 'unlinkFiles', new DeviceError('DENIED'));
  await phone.remove('a.pdf');
  phone.onCall('nextBatch', 1, () => phone.tools.scanner.task.cancel());
  await phone.scan().catch(() => {});
  expect(logged(phone)).toEqual([]);
});

test('the last five are kept, and a repeated one counts once', async () => {
  const phone = await launchWith({});
  for (const word of ['a', 'b', 'c', 'd', 'e', 'f', 'f', 'c'])
    await phone.app.errorLog.record(withStack(new TypeError(word), []));
  expect(logged(await phone.launch())).toEqual([...'cfedb'].map(word => `TypeError: ${word}`));
  await phone.app.errorLog.clear();
  expect(logged(await phone.launch())).toEqual([]);
});

test("a storage error among a batch's outcomes is kept too", async () => {
  const phone = await scanned({ 'a.zip': 5 });
  await phone.launch(null, {
    ...phone.device,
    engine: { ...phone.device.engine, unlinkFiles: async () => ['IO'] },
  });
  await phone.remove('a.zip');
  expect(logged(phone)).toEqual(['Error: IO']);
});
