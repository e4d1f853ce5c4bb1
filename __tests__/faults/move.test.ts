import { cardToolsOf, moveAll, onCard, scanBoth, withCard } from '../support/move';
import { FAULTS, sweep } from './sweep';

const THERE = { 'DCIM/same.jpg': 'same', 'DCIM/TAKEN.jpg': 'other' };
const MOVED = { ...THERE, 'DCIM/taken (1).jpg': 'taken', 'Trip/new.jpg': 'new' };

const expectDone = phone => expect([phone.contents(), onCard(phone)]).toEqual([{}, MOVED]);

sweep('moving a new file, one that is there and one whose name is taken', {
  createPhone: () =>
    withCard({ 'DCIM/same.jpg': 'same', 'DCIM/taken.jpg': 'taken', 'Trip/new.jpg': 'new' }, THERE),
  prepare: phone => () => moveAll(phone),
  faults: {
    ...FAULTS,
    'a pulled card': ({ phone, isFirst }) => void (isFirst && phone.pullCard()),
    'a full card': ({ phone }) => void (phone.volumes[1].systemBytes = Infinity),
  },
  expectDone,

  expectSafe(phone, before) {
    expect(onCard(phone)).toMatchObject(THERE);
    const whole = [phone.contents(), onCard(phone)]
      .flatMap(Object.entries)
      .filter(([path]) => !path.includes('unfinished'));
    expect(whole.map(([, bytes]) => bytes)).toEqual(expect.arrayContaining(Object.values(before)));
  },

  async expectMendable(phone) {
    if (phone.pulled) phone.insertCard();
    phone.volumes[1].systemBytes = 0;
    await phone.app.resume();
    await phone.settled();
    const { index } = cardToolsOf(phone).shown.state.getState();
    if (index) expect(index.fileCount).toBe(Object.keys(onCard(phone)).length);
    await moveAll(await scanBoth(phone));
    expectDone(phone);
  },
});
