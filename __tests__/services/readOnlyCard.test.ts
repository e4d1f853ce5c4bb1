import { CARD, LONG_AGO, MemoryPhone } from '../support/phone';

const FILE = { path: `${CARD}/a.pdf`, sizeBytes: 5, modifiedAt: LONG_AGO };

function withCard(apiLevel) {
  const phone = new MemoryPhone({}, { apiLevel });
  phone.insertCard();
  phone.tree.addFile(FILE.path, FILE);
  phone.tree.addFolder(`${CARD}/Empty`);
  phone.system.pickFile = async () => FILE;
  return phone.launch();
}

const removeAll = phone =>
  phone.app.runner.confirm({
    action: 'delete',
    tool: 'dashboard',
    files: [FILE],
    folders: [`${CARD}/Empty`],
  });

test('on Android 10 a card is scanned, and nothing on it is removed or shredded', async () => {
  const phone = await withCard(29);
  const { mounted } = phone.app.volumes;
  expect(mounted.map(({ isReadOnly }) => isReadOnly)).toEqual([false, true]);
  expect((await phone.app.toolsFor(mounted[1]).scanner.scan()).fileCount).toBe(1);
  expect((await removeAll(phone)).failures.map(({ reason }) => reason)).toEqual([
    'READ_ONLY',
    'READ_ONLY',
  ]);
  await expect(phone.app.shredder.choose()).rejects.toThrow('CANNOT_WRITE');
});

test('the simulated Android 10 refuses to write there too', async () => {
  const { engine } = (await withCard(29)).device;
  const expected = new Uint8Array(Float64Array.of(5, LONG_AGO).buffer);
  expect(await engine.unlinkFiles('x', [FILE.path], expected)).toEqual(['DENIED']);
  expect(await engine.isWritable(CARD)).toBe(false);
  await expect(engine.openForOverwrite('x', FILE.path)).rejects.toMatchObject({ code: 'DENIED' });
});

test('from Android 11 the same removal goes through', async () => {
  expect((await removeAll(await withCard(30))).doneCount).toBe(2);
});
