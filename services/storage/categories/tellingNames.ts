// Names that say what a folder or a file is for. All are in lower case.

export const SCREENSHOT_FOLDER = /^(screen[ _-]?(shots?|captures?)|截屏|截图)$/;
export const SCREEN_RECORDING_FOLDER = /^(screen[ _-]?record(s|er|ings?)?|录屏|屏幕录制)$/;
export const RECORDING_FOLDER =
  /^(record(er|ings?)|(voice|sound|call)[ _-]?record(s|er|ings?)?|录音)$/;

/** How screenshot tools begin a file's name, in any letter case. */
export const SCREENSHOT_FILE =
  /^(screen[ _-]?(shot|capture)|bildschirmfoto|captura de (pantalla|tela)|capture d.écran|скриншот|снимок экрана|截屏|截图|屏幕截图|スクリーンショット|스크린샷)/i;

export const TEMPORARY_FOLDERS = new Set([
  ...['cache', 'caches', 'temp', 'tmp', 'temporary'].flatMap(name => [name, `.${name}`]),
  '.thumbnails',
  'lost.dir',
]);

const WORKING_FOLDER = /cache|thumbnail|(^|[^a-z])(thumbs?|te?mp|temporary)([^a-z]|$)/;

/**
 * Whether the owner may never look in such a folder. That only ever keeps a file, so it is judged
 * more broadly than `TEMPORARY_FOLDERS`, whose files are spare.
 */
export function isOutOfSightFolder(name: string): boolean {
  return name[0] === '.' || TEMPORARY_FOLDERS.has(name) || WORKING_FOLDER.test(name);
}

/** The folders of a messenger that hold no chat's media. */
export const MESSENGERS_OWN_FOLDER = /sticker|wallpaper|profile|avatar|emoji|theme|database|backup/;

/** A folder with one of these anywhere in its name holds a backup. */
export const BACKUP_WORDS = [
  ...['backup', 'back-up', 'back up', 'back_up', 'oabx', 'smartswitch', 'smart switch'],
  ...['sicherung', 'sauvegarde', 'respaldo', 'de seguridad', 'de segurança', 'yedek', 'cadangan'],
  ...['резервн', 'бэкап', 'احتياطي', '备份', '備份', 'バックアップ', '백업'],
];

/** What Android calls the parts of an installed app, and so what a backup of that app calls them. */
export const APP_BACKUP_FILE = /^(base|split_.+)\.apk$/;
