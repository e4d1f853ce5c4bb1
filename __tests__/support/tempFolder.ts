import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** A real folder to test on. Paths are relative to it. */
export class TempFolder {
  constructor(parent = os.tmpdir()) {
    this.root = fs.realpathSync(fs.mkdtempSync(path.join(parent, 'storage-cleaner-')));
  }

  at(relative) {
    return path.join(this.root, relative);
  }

  /** A number makes a sparse file of that size. */
  write(relative, content = relative) {
    const file = this.at(relative);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, typeof content === 'number' ? '' : content);
    if (typeof content === 'number') fs.truncateSync(file, content);
    return file;
  }

  mkdir(relative) {
    fs.mkdirSync(this.at(relative), { recursive: true });
  }

  has(relative) {
    return fs.existsSync(this.at(relative));
  }

  setModified(relative, time) {
    fs.utimesSync(this.at(relative), new Date(time), new Date(time));
  }

  dispose() {
    fs.rmSync(this.root, { recursive: true, force: true });
  }
}

export const filesIn = folder =>
  fs
    .readdirSync(folder.root, { recursive: true, encoding: 'utf8' })
    .filter(path => fs.statSync(folder.at(path)).isFile())
    .sort();

export const contentsOf = folder =>
  filesIn(folder).map(path => ({
    path,
    hash: createHash('sha256')
      .update(fs.readFileSync(folder.at(path)))
      .digest('hex'),
    time: String(fs.statSync(folder.at(path), { bigint: true }).mtimeNs),
  }));
