import { appNameOf } from './appNames';

export type Zone =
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
export interface Place {
  zone: Zone;
  app: string | null;
  /** Where media here came from: the camera, screenshots or a messenger. */
  origin: string | null;
  inRecycleBin: boolean;
}

export const ROOT_PLACE: Place = { zone: 'root', app: null, origin: null, inRecycleBin: false };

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
const ORIGINS = new Map([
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
const TELLING_NAMES = new Set([...ORIGINS.keys(), ...VISIBLE_BINS]);

function isRecycleBin(name: string): boolean {
  return name[0] === '.' ? HIDDEN_BIN.test(name) : VISIBLE_BINS.includes(name);
}

function zoneIn(parent: Zone, name: string): Zone {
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
export function enterFolder(parent: Place, folderName: string): Place {
  const name = folderName.toLowerCase();
  const isSettled = parent.app !== null || parent.zone === 'plain' || parent.zone === 'download';
  if (isSettled && name[0] !== '.' && !TELLING_NAMES.has(name)) return parent;

  const isAppFolder = !parent.app && (parent.zone === 'appPrivate' || parent.zone === 'appMedia');
  const app = isAppFolder ? appNameOf(folderName) : parent.app;
  const origin =
    parent.origin ??
    (parent.zone === 'dcim' && CAMERA_FOLDER.test(name) ? 'Camera' : null) ??
    ORIGINS.get(isAppFolder && app ? app.toLowerCase() : name) ??
    null;
  return {
    zone: zoneIn(parent.zone, name),
    app,
    origin,
    inRecycleBin: parent.inRecycleBin || isRecycleBin(name),
  };
}

export function placeOf(folderNames: string[]): Place {
  return folderNames.reduce(enterFolder, ROOT_PLACE);
}

export function isUnderAndroid({ zone }: Place): boolean {
  return zone.startsWith('android') || zone === 'appPrivate' || zone === 'appMedia';
}
export function isFromMessenger({ origin }: Place): boolean {
  return origin !== null && MESSENGERS.includes(origin);
}
