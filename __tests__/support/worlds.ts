import fs from 'node:fs';

import { LONG_AGO, MemoryPhone } from './phone';
import { onRealFiles } from './realPhone';

function standIn() {
  const world = {};
  beforeEach(() => {
    const phone = new MemoryPhone();
    Object.assign(world, {
      phone,
      write: (path, content) =>
        phone.add(path, typeof content === 'number' ? content : { content }),
      mkdir: path => phone.add(`${path}/`),
      symlink: (_target, path) => phone.tree.put(phone.at(path), { kind: 'link' }),
      rename(from, to) {
        phone.tree.put(phone.at(to), phone.node(from));
        phone.tree.remove(phone.at(from));
      },
      hardLink: (target, path) => phone.tree.put(phone.at(path), phone.node(target)),
    });
  });
  return world;
}

function host() {
  const real = onRealFiles();
  return {
    get phone() {
      return real.phone;
    },
    write(path, content) {
      real.folder.write(path, content);
      real.folder.setModified(path, LONG_AGO);
    },
    mkdir: path => real.folder.mkdir(path),
    symlink: (target, path) => fs.symlinkSync(real.folder.at(target), real.folder.at(path)),
    rename: (from, to) => fs.renameSync(real.folder.at(from), real.folder.at(to)),
    hardLink: (target, path) => fs.linkSync(real.folder.at(target), real.folder.at(path)),
  };
}

/** The two disks that must behave alike, each with the same ways to set files up. */
export const WORLDS = [
  ['the stand-in', standIn],
  ['the desktop host', host],
];

export const failsWith = (call, code) => expect(call).rejects.toMatchObject({ code });
