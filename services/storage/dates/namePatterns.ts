/** `local` and `utc` are a date such as `20190704` or `2019-07-04`. `epoch` counts ms from 1970. */
export type Clock = 'local' | 'utc' | 'epoch';

/**
 * What cameras, screenshot tools, recorders and messengers put before the date in a file's name: its
 * letters only, in lower case. A date after any other word may be about something else.
 */
const PREFIXES: [clock: Clock, prefixes: string][] = [
  // Cameras
  ['local', 'img vid mvimg pano burst pic mov dsc dji win wp p v lv mtxx'],
  ['utc', 'pxl'],
  // Screenshots and screen recordings
  ['local', 'screenshot screencapture screen screenrecord screenrecorder screenrecording svid'],
  ['local', 'smartselect longshot bildschirmfoto capturadepantalla capturadetela capturedécran'],
  ['local', 'скриншот снимокэкрана 截屏 截图 屏幕截图 スクリーンショット 스크린샷'],
  // Recorders
  ['local', 'rec record recording voice callrecording'],
  // Messengers
  ['local', 'aud ptt stk whatsappimage whatsappvideo whatsappaudio whatsappptt photo video audio'],
  ['local', 'signal threema viberimage vibervideo kakaotalk'],
  ['epoch', 'fbimg fbvid mmexport wxcamera img vid screenshot'],
];

const CLOCKS = new Map(
  PREFIXES.flatMap(([clock, prefixes]) =>
    prefixes.split(' ').map(prefix => [`${prefix}/${clock === 'epoch'}`, clock] as const)
  )
);

/** Samsung's camera starts a name with the date itself. */
export const NO_PREFIX = '';

const lettersOf = (prefix: string): string => prefix.toLowerCase().replace(/[ _.'’-]|\d.*/g, '');

/** Undefined unless some app is known to follow this start of a name with such a date. */
export function clockAfter(prefix: string, isEpoch: boolean): Clock | undefined {
  if (prefix === NO_PREFIX) return isEpoch ? undefined : 'local';
  return CLOCKS.get(`${lettersOf(prefix)}/${isEpoch}`);
}

/** False if no name with these first characters can carry a date. */
export function mayStartDatedName(start: string): boolean {
  const letters = lettersOf(start);
  return start[0] === '.' || PREFIXES.some(([, known]) => ` ${known}`.includes(` ${letters}`));
}
