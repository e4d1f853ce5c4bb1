import { appNameOf } from './appNames';
import { MESSENGER_NAMES, MESSENGERS_BY_FOLDER, MESSENGERS_BY_PACKAGE } from './messengers';
import type { Origin } from './origins';
import {
  AUDIOBOOKS,
  CAMERA,
  MUSIC,
  PODCASTS,
  RECORDINGS,
  SCREEN_RECORDINGS,
  SCREENSHOTS,
  type Source,
} from './sources';
import {
  MESSENGERS_OWN_FOLDER,
  RECORDING_FOLDER,
  SCREEN_RECORDING_FOLDER,
  SCREENSHOT_FOLDER,
  TEMPORARY_FOLDERS,
} from './tellingNames';

export type Area =
  | 'root'
  /** `Download` itself. */
  | 'download'
  | 'underDownload'
  /** `DCIM` itself. */
  | 'dcim'
  /** `Pictures`, `Movies` and `Music` themselves, in which apps make folders of their own. */
  | 'pictures'
  | 'movies'
  | 'music'
  /** `tencent` itself, which holds a folder for each of that maker's apps. */
  | 'vendor'
  /** A messenger's folder from before Android 11, and all beneath it. */
  | 'messenger'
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
  /** The app whose folder under `Android` this is in. */
  app: string | null;
  /** What made the files here: such as the camera, a recorder or a messenger. */
  source: Source | null;
  origin: Origin;
  inRecycleBin: boolean;
}

export const ROOT_INFO: FolderInfo = {
  area: 'root',
  app: null,
  source: null,
  origin: 'own',
  inRecycleBin: false,
};

/** A hidden folder with one of these in its name is a recycle bin, and a scan always enters it. */
export const BIN_WORDS = ['trash', 'recycle'] as const;

const TOP_AREAS = new Map<string, Area>([
  ['download', 'download'],
  ['dcim', 'dcim'],
  ['android', 'android'],
  ['tencent', 'vendor'],
  ['pictures', 'pictures'],
  ['movies', 'movies'],
  ['music', 'music'],
]);
const TOP_SOURCES = new Map<string, Source>([
  ['dcim', CAMERA],
  ['music', MUSIC],
  ['podcasts', PODCASTS],
  ['audiobooks', AUDIOBOOKS],
]);
// Where each kind of source makes its folder. Anywhere else, such a name is an album's or a project's.
const SCREENSHOT_AREAS: Area[] = ['root', 'dcim', 'pictures'];
const SCREEN_RECORDING_AREAS: Area[] = [...SCREENSHOT_AREAS, 'movies'];
const RECORDING_AREAS: Area[] = ['root', 'music'];
const MESSENGER_AREAS: Area[] = ['root', 'vendor', 'download', 'pictures', 'movies'];
/** What Windows leaves on a card. */
const ROOT_BINS = ['$recycle.bin', 'recycler'];
const APP_BIN = /(trash|recycler?)(e?d|es|[ ._-]?(bin|can|box))?$/;

const saysBin = (name: string): boolean =>
  name.includes(BIN_WORDS[0]) || name.includes(BIN_WORDS[1]);

/** An ordinary folder that is called Trash is not one. */
function isRecycleBin(parent: FolderInfo, name: string): boolean {
  if (name[0] === '.') return saysBin(name);
  if (parent.area === 'root') return ROOT_BINS.includes(name);
  return parent.app !== null && APP_BIN.test(name);
}

function areaIn({ area }: FolderInfo, name: string): Area {
  if (area === 'root' || area === 'vendor') {
    if (MESSENGERS_BY_FOLDER.has(name)) return 'messenger';
    return (area === 'root' && TOP_AREAS.get(name)) || 'plain';
  }
  if (area === 'android') {
    if (name === 'data' || name === 'obb') return 'appPrivate';
    return name === 'media' ? 'appMedia' : 'androidOther';
  }
  if (area === 'download') return 'underDownload';
  return ['dcim', 'pictures', 'movies', 'music'].includes(area) ? 'plain' : area;
}

/** The source whose own folder this is, if it is one. */
function sourceAt({ area, app }: FolderInfo, name: string): Source | undefined {
  if (area === 'appPrivate' || area === 'appMedia')
    return app ? undefined : MESSENGERS_BY_PACKAGE.get(name);
  if (area === 'root' && TOP_SOURCES.has(name)) return TOP_SOURCES.get(name);
  if (RECORDING_AREAS.includes(area) && RECORDING_FOLDER.test(name)) return RECORDINGS;
  if (SCREENSHOT_AREAS.includes(area) && SCREENSHOT_FOLDER.test(name)) return SCREENSHOTS;
  if (SCREEN_RECORDING_AREAS.includes(area) && SCREEN_RECORDING_FOLDER.test(name))
    return SCREEN_RECORDINGS;
  return MESSENGER_AREAS.includes(area) ? MESSENGERS_BY_FOLDER.get(name) : undefined;
}

function originIn(
  { area, origin }: FolderInfo,
  name: string,
  newSource: Source | undefined
): Origin {
  if (newSource === CAMERA) return 'camera';
  if (newSource) return MESSENGER_NAMES.has(newSource) ? 'chat' : 'own';
  // A gallery shows `DCIM/Temp` as an album like any other.
  if (TEMPORARY_FOLDERS.has(name) && (origin !== 'camera' || name[0] === '.')) return 'temporary';
  if (area === 'root' && (name === 'download' || name === 'bluetooth')) return 'download';
  if (area === 'root' && name === 'android') return 'app';
  return origin === 'chat' && MESSENGERS_OWN_FOLDER.test(name) ? 'app' : origin;
}

/** The info of a subfolder. For most it is the parent's own object, which the scan relies on. */
export function enterFolder(parent: FolderInfo, folderName: string): FolderInfo {
  const name = folderName.toLowerCase();
  // The quick way out, for the many folders whose name cannot matter.
  const isOrdinary = name[0] !== '.' && !TEMPORARY_FOLDERS.has(name) && parent.origin !== 'chat';
  if (
    isOrdinary &&
    (parent.app ? !saysBin(name) : parent.area === 'plain' || parent.area === 'underDownload')
  )
    return parent;

  const isAppFolder = !parent.app && (parent.area === 'appPrivate' || parent.area === 'appMedia');
  const area = areaIn(parent, name);
  const app = isAppFolder ? appNameOf(folderName) : parent.app;
  const newSource = sourceAt(parent, name);
  const source = newSource ?? parent.source;
  const origin = originIn(parent, name, newSource);
  const inRecycleBin = parent.inRecycleBin || isRecycleBin(parent, name);
  const isSame =
    area === parent.area &&
    app === parent.app &&
    source === parent.source &&
    origin === parent.origin &&
    inRecycleBin === parent.inRecycleBin;
  return isSame ? parent : { area, app, source, origin, inRecycleBin };
}

/**
 * Some phones give screenshots no folder. This is the info of one that lies loose in this folder, or
 * null where only the user would have put it.
 */
export function looseScreenshotInfoIn(folder: FolderInfo): FolderInfo | null {
  return SCREENSHOT_AREAS.includes(folder.area) && folder.source !== SCREENSHOTS
    ? { ...folder, source: SCREENSHOTS, origin: 'own' }
    : null;
}

export function folderInfoOf(folderNames: string[]): FolderInfo {
  return folderNames.reduce(enterFolder, ROOT_INFO);
}

export function isUnderAndroid({ area }: FolderInfo): boolean {
  return area.startsWith('android') || area === 'appPrivate' || area === 'appMedia';
}

export function isFromMessenger({ source }: FolderInfo): boolean {
  return source !== null && MESSENGER_NAMES.has(source);
}
