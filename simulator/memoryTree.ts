import { DeviceError } from '@/services/platform/device/errors';
import { foldCase, nameOf, parentOf } from '@/services/platform/device/paths';

export interface MemoryFile {
  kind: 'file';
  inode: number;
  sizeBytes: number;
  modifiedAt: number;
  /** Repeated up to the file's size, so that a gigabyte costs no memory. */
  pattern: Uint8Array;
  refuses?: 'reading' | 'writing';
}

export interface MemoryFolder {
  kind: 'folder';
  device: string;
  inode: number;
  modifiedAt: number;
  children: Map<string, MemoryNode>;
  /** The folders made in it inherit this. */
  ignoresCase?: boolean;
  refuses?: 'reading' | 'writing';
}

export type MemoryNode = MemoryFile | MemoryFolder | { kind: 'link' };

export interface FileOptions {
  sizeBytes?: number;
  modifiedAt?: number;
  /** Files of one size with the same content are identical. The default is the file's path. */
  content?: string | Uint8Array;
}

const encoder = new TextEncoder();

export function readContent(file: MemoryFile, position: number, length: number): Uint8Array {
  const { pattern } = file;
  const bytes = new Uint8Array(Math.max(0, Math.min(length, file.sizeBytes - position)));
  for (let filled = 0; filled < bytes.length;) {
    const start = (position + filled) % pattern.length;
    const piece = pattern.subarray(start, start + bytes.length - filled);
    bytes.set(piece, filled);
    filled += piece.length;
  }
  return bytes;
}

function emptyFolder(inode: number): MemoryFolder {
  return { kind: 'folder', device: 'memory', inode, modifiedAt: Date.now(), children: new Map() };
}

/** Its time moves on with every change, also under a test's stopped clock. */
function touch(folder: MemoryFolder): MemoryFolder {
  folder.modifiedAt = Math.max(Date.now(), folder.modifiedAt + 1);
  return folder;
}

function spellingIn({ children, ignoresCase }: MemoryFolder, name: string): string {
  if (!ignoresCase || children.has(name)) return name;
  const folded = foldCase(name);
  return [...children.keys()].find(other => foldCase(other) === folded) ?? name;
}

/** The stand-in's files, by absolute path. */
export class MemoryTree {
  private inodeCount = 0;
  private readonly top = emptyFolder(0);

  find(path: string): MemoryNode | undefined {
    let node: MemoryNode | undefined = this.top;
    for (const name of path.split('/').filter(Boolean)) {
      node = node?.kind === 'folder' ? node.children.get(spellingIn(node, name)) : undefined;
    }
    return node;
  }

  leadsThroughLink(path: string): boolean {
    const folder = parentOf(path);
    return (
      folder.length > 1 && (this.find(folder)?.kind === 'link' || this.leadsThroughLink(folder))
    );
  }

  addFolder(path: string): MemoryFolder {
    const found = this.find(path);
    if (found?.kind === 'folder') return found;
    if (found) throw new DeviceError('WRONG_KIND');
    const { ignoresCase } = this.addFolder(parentOf(path));
    return this.put(path, { ...emptyFolder(++this.inodeCount), ignoresCase });
  }

  addFile(path: string, { sizeBytes, modifiedAt, content = path }: FileOptions = {}): MemoryFile {
    const pattern = typeof content === 'string' ? encoder.encode(content) : content;
    return this.put(path, {
      kind: 'file',
      inode: ++this.inodeCount,
      sizeBytes: sizeBytes ?? pattern.length,
      modifiedAt: modifiedAt ?? Date.now(),
      pattern,
    });
  }

  /** Putting a file that is already in the tree makes a hard link. */
  put<Node extends MemoryNode>(path: string, node: Node): Node {
    const parent = touch(this.addFolder(parentOf(path)));
    parent.children.set(spellingIn(parent, nameOf(path)), node);
    return node;
  }

  remove(path: string): void {
    const parent = this.find(parentOf(path));
    if (parent?.kind === 'folder') touch(parent).children.delete(spellingIn(parent, nameOf(path)));
  }

  bytesUnder(node: MemoryNode | undefined): number {
    if (node?.kind !== 'folder') return node?.kind === 'file' ? node.sizeBytes : 0;
    let bytes = 0;
    for (const child of node.children.values()) bytes += this.bytesUnder(child);
    return bytes;
  }
}
