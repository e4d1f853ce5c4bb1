import { MemoryPhone } from '../support/phone';
import { restoreAll, trash, trashedOf } from '../support/trash';
import { sweep } from './sweep';

const expectSafe = (phone, before) =>
  expect(Object.values(phone.contents()).sort()).toEqual(Object.values(before).sort());

sweep('trashing', {
  createPhone: () =>
    new MemoryPhone({ 'DCIM/a.jpg': 'a', 'Trip/b.jpg': 'b', 'c.pdf': 'c' }, { apiLevel: 30 }),
  prepare: phone => () => trash(phone, 'DCIM/a.jpg', 'Trip/b.jpg'),
  expectDone: phone => expect(trashedOf(phone)).toHaveLength(2),
  expectSafe,
});

sweep('restoring, with one name taken', {
  createPhone: () =>
    new MemoryPhone({ 'DCIM/.trashed-5-a.jpg': 'a', '.trashed-5-c.pdf': 'old', 'c.pdf': 'new' }),
  prepare: phone => () => restoreAll(phone),
  expectDone: phone =>
    expect(phone.contents()).toEqual({ 'DCIM/a.jpg': 'a', 'c (1).pdf': 'old', 'c.pdf': 'new' }),
  expectSafe,
});
