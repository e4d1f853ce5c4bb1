import { appNameOf } from './appNames';

export type Area =
  | 'root'
  | 'download'
  | 'dcim'
  /** `Android` itself. */
  | 'android'
  /** `Android/data`, `Android/obb` and all beneath them. */
  | 'appPrivate'
  | 'appMedia'
  | 'androidOther'
  | 'plain';

/** What a folder's position says about the files in it. */
export interface FolderInfo {
  area: Area;
  app: string | null;
  /** Where media here came from: the camera, screenshots or a messenger. */
  source: string | null;
  inRecycleBin: boolean;
}

export const ROOT_INFO: FolderInfo = { area: 'root', app: null, source: null, inRecycleBin: false };

const MESSENGERS = [
  'WhatsApp',
  'WhatsApp Business',
  'Telegram',
  'Signal',
  'Messenger',
  'Viber',
  'WeChat',
  'LINE',
  'Snapchat',
  'Threema',
  'Discord',
];
const SOURCES = new Map([
  ...MESSENGERS.map(name => [name.toLowerCase(), name] as const),
  ['weixin', 'WeChat'],
  ['screenshots', 'Screenshots'],
]);
const CAMERA_FOLDER = /^((open)?camera|\d{3}\w{5})$/;
const HIDDEN_BIN = /trash|recycle/;
const VISIBLE_BINS = [
  'trash',
  'recycler',
  '$recycle.bin',
  'recycle bin',
  'recycle_bin',
  'recyclebin',
];
/** Names that change a folder's place wherever they stand, hidden ones aside. */
const TELLING_NAMES = new Set([...SOURCES.keys(), ...VISIBLE_BINS]);

function isRecycleBin(name: string): boolean {
  return name[0] === '.' ? HIDDEN_BIN.test(name) : VISIBLE_BINS.includes(name);
}

function areaIn(parent: Area, name: string): Area {
  if (parent === 'root') {
    return name === 'download' || name === 'dcim' || name === 'android' ? name : 'plain';
  }
  if (parent === 'android') {
    if (name === 'data' || name === 'obb') return 'appPrivate';
    return name === 'media' ? 'appMedia' : 'androidOther';
  }
  return parent === 'dcim' ? 'plain' : parent;
}

/** The place of a subfolder. For most it is the parent's own object, which the scan relies on. */
export function enterFolder(parent: FolderInfo, folderName: string): FolderInfo {
  const name = folderName.toLowerCase();
  const isSettled = parent.app !== null || parent.area === 'plain' || parent.area === 'download';
  if (isSettled && name[0] !== '.' && !TELLING_NAMES.has(name)) return parent;

  const isAppFolder = !parent.app && (parent.area === 'appPrivate' || parent.area === 'appMedia');
  const app = isAppFolder ? appNameOf(folderName) : parent.app;
  const source =
    parent.source ??
    (parent.area === 'dcim' && CAMERA_FOLDER.test(name) ? 'Camera' : null) ??
    SOURCES.get(isAppFolder && app ? app.toLowerCase() : name) ??
    null;
  return {
    area: areaIn(parent.area, name),
    app,
    source,
    inRecycleBin: parent.inRecycleBin || isRecycleBin(name),
  };
}

export function folderInfoOf(folderNames: string[]): FolderInfo {
  return folderNames.reduce(enterFolder, ROOT_INFO);
}

export function isUnderAndroid({ area }: FolderInfo): boolean {
  return area.startsWith('android') || area === 'appPrivate' || area === 'appMedia';
}
export function isFromMessenger({ source }: FolderInfo): boolean {
  return source !== null && MESSENGERS.includes(source);
}
