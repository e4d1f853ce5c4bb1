import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** A real folder to test on. Paths are relative to it. */
export class TempFolder {
  root = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'storage-cleaner-')));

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
