import dayjs from 'dayjs';

import { nameOf } from '@/services/platform/device/paths';

import type { MemoryPhone } from './memoryPhone';
import { MemoryTree } from './memoryTree';
import { seededRandom } from './seededRandom';

const KB = 1e3;
const MB = 1e6;
const GB = 1e9;
const INTERNAL = '/storage/emulated/0';
const CARD = '/storage/3A7F-1C09';
const OWN_CACHE = '/data/user/0/app.storagecleaner/cache';
const WHATSAPP = `${INTERNAL}/Android/media/com.whatsapp/WhatsApp`;

/** In a name, `{d}` is the file's date, `{t}` its time and `{n}` its number. */
type Series = [pathPattern: string, count: number, minBytes: number, maxBytes: number];

const SERIES: Series[] = [
  [`${INTERNAL}/DCIM/Camera/IMG_{d}_{t}.jpg`, 4200, 1.8 * MB, 5.5 * MB],
  [`${INTERNAL}/DCIM/Camera/VID_{d}_{t}.mp4`, 110, 20 * MB, 260 * MB],
  [`${INTERNAL}/DCIM/Camera/.trashed-1790000000-IMG_{d}_{t}.jpg`, 64, 2 * MB, 5 * MB],
  [`${INTERNAL}/DCIM/.thumbnails/17000{n}.jpg`, 900, 20 * KB, 90 * KB],
  [`${INTERNAL}/Pictures/Screenshots/Screenshot_{d}-{t}.png`, 1300, 200 * KB, 1.9 * MB],
  [`${INTERNAL}/Pictures/Telegram/IMG_{d}_{t}.jpg`, 850, 60 * KB, 700 * KB],
  [`${INTERNAL}/Pictures/Signal/signal-{d}-{t}.jpg`, 240, 150 * KB, 1.2 * MB],
  [`${INTERNAL}/Movies/Telegram/VID_{d}_{t}.mp4`, 70, 3 * MB, 48 * MB],
  [`${INTERNAL}/Music/Road trip/Track {n}.mp3`, 420, 3 * MB, 10 * MB],
  [`${INTERNAL}/Recordings/Voice {n}.m4a`, 36, 400 * KB, 24 * MB],
  [`${INTERNAL}/Documents/Scans/Scan {d} {n}.pdf`, 180, 300 * KB, 9 * MB],
  [`${INTERNAL}/Documents/Work/Budget {d}.xlsx`, 40, 30 * KB, 4 * MB],
  [`${INTERNAL}/Documents/Work/Minutes {d}.docx`, 90, 20 * KB, 2 * MB],
  [`${INTERNAL}/Documents/Work/Review {d}.pptx`, 14, 4 * MB, 42 * MB],
  [`${INTERNAL}/Books/Volume {n}.epub`, 45, 500 * KB, 12 * MB],
  [`${INTERNAL}/Download/statement-{d}.pdf`, 210, 80 * KB, 6 * MB],
  [`${INTERNAL}/Download/image ({n}).jpeg`, 160, 90 * KB, 3 * MB],
  [`${INTERNAL}/Download/attachments-{d}.zip`, 18, 4 * MB, 120 * MB],
  [`${WHATSAPP}/Media/WhatsApp Images/IMG-{d}-WA{n}.jpg`, 6800, 40 * KB, 420 * KB],
  [`${WHATSAPP}/Media/WhatsApp Video/VID-{d}-WA{n}.mp4`, 460, 1 * MB, 17 * MB],
  [`${WHATSAPP}/Media/WhatsApp Voice Notes/PTT-{d}-WA{n}.opus`, 2400, 8 * KB, 300 * KB],
  [`${WHATSAPP}/Databases/msgstore-{d}.db.crypt14`, 7, 180 * MB, 210 * MB],
  [`${INTERNAL}/Android/media/org.telegram.messenger/cache/{n}.tmp`, 380, 30 * KB, 1.4 * MB],
  [`${INTERNAL}/Android/media/net.osmand/maps/region-{n}.obf`, 6, 90 * MB, 480 * MB],
  [`${INTERNAL}/.FilesByGoogleTrash/PXL_{d}_{t}.jpg`, 22, 2 * MB, 6 * MB],
  [`${INTERNAL}/Android/.Trash/com.sec.android.gallery3d/{d}_{t}.mp4`, 5, 30 * MB, 90 * MB],
  [`${INTERNAL}/Signal/Backups/signal-{d}-{t}.backup`, 3, 300 * MB, 340 * MB],
  [`${INTERNAL}/tencent/MicroMsg/5f3a/image2/th_{n}`, 140, 4 * KB, 90 * KB],
  [`${INTERNAL}/Download/Unconfirmed {n}.crdownload`, 3, 40 * MB, 260 * MB],
  [`${INTERNAL}/Games/Cartridge {n}.gba`, 9, 4 * MB, 32 * MB],
  [`${INTERNAL}/DCIM/Camera01/VID_{d}_{t}.insv`, 4, 150 * MB, 400 * MB],
  [`${INTERNAL}/Documents/Notes/Note {n}.sdocx`, 25, 100 * KB, 8 * MB],
  [`${OWN_CACHE}/image-{n}.cnt`, 12, 10 * KB, 60 * KB],
  [`${CARD}/DCIM/100CANON/IMG_{n}.CR3`, 520, 22 * MB, 31 * MB],
  [`${CARD}/Music/Albums/{n}.flac`, 330, 18 * MB, 40 * MB],
  [`${INTERNAL}/Android/data/com.spotify.music/cache/{n}.file`, 160, 1 * MB, 9 * MB],
  [`${INTERNAL}/Android/data/com.example.racing/files/track-{n}.pak`, 8, 20 * MB, 60 * MB],
  [`${INTERNAL}/Android/obb/com.example.racing/main.{n}.obb`, 1, 900 * MB, 900 * MB],
];

const SINGLE_FILES: [path: string, bytes: number, daysOld: number][] = [
  [`${INTERNAL}/DCIM/Camera/VID_wedding_speech.mp4`, 2.3 * GB, 210],
  [`${INTERNAL}/Movies/Concert [1080p].mkv`, 3.4 * GB, 380],
  [`${INTERNAL}/Movies/Screen recordings/How to set up the router.mp4`, 640 * MB, 33],
  [`${INTERNAL}/Download/Lecture 12 - thermodynamics.mp4`, 870 * MB, 290],
  [`${INTERNAL}/Download/maps-offline-4.8.apk`, 148 * MB, 420],
  [`${INTERNAL}/Download/racing-game.xapk`, 612 * MB, 95],
  [`${INTERNAL}/Download/عقد الإيجار النهائي.pdf`, 14 * MB, 61],
  [`${INTERNAL}/Download/旅行の写真 🐊.zip`, 233 * MB, 250],
  [`${INTERNAL}/Download/Boarding pass.pdf`, 410 * KB, 120],
  [`${INTERNAL}/Download/Kitchen catalogue.pdf`, 18 * MB, 45],
  [`${INTERNAL}/Download/School play.mp4`, 31 * MB, 20],
  [`${INTERNAL}/Documents/Passport scan.pdf`, 10 * MB, 500],
  [`${INTERNAL}/Backups/old-phone.tar.gz`, 1.9 * GB, 700],
  [`${INTERNAL}/Backups/launcher-2.1.apk`, 19 * MB, 700],
  [`${WHATSAPP}/Databases/msgstore.db.crypt14`, 212 * MB, 1],
  [`${INTERNAL}/Download/linux-live.iso`, 1.2 * GB, 150],
  [`${INTERNAL}/Music/Alice/Trash/01 Poison.mp3`, 9 * MB, 800],
  [`${INTERNAL}/Documents/Résumé.pdf`, 220 * KB, 75],
  [`${INTERNAL}/Backups/messages.xml`, 86 * MB, 700],
  [`${INTERNAL}/DCIM/.thumbnails/.nomedia`, 0, 900],
  [`${CARD}/Movies/Holiday.mp4`, 5 * GB, 540],
];

/** Copied from an earlier phone on one day, which is now the modified time of them all. */
const RESTORED_SERIES: Series[] = [
  [`${INTERNAL}/DCIM/Restored/IMG_{d}_{t}.jpg`, 120, 1.5 * MB, 3 * MB],
  [`${INTERNAL}/DCIM/Screenshots/Screenshot_{d}-{t}.png`, 40, 200 * KB, 900 * KB],
];
const RESTORED_DAYS_AGO = 30;
const YEARS_BEFORE_RESTORE = 4;

const BURSTS: [daysAgo: number, shots: number][] = [
  [12, 5],
  [48, 3],
  [160, 8],
  [161, 4],
  [400, 6],
];

/** Files that were downloaded again, and how many more times. */
const REPEATED_DOWNLOADS: [path: string, extraCopies: number][] = [
  [`${INTERNAL}/Download/Boarding pass.pdf`, 2],
  [`${INTERNAL}/Download/Kitchen catalogue.pdf`, 1],
  [`${INTERNAL}/Download/School play.mp4`, 1],
];

const EMPTY_FOLDERS = [
  'Alarms',
  'Podcasts',
  'Sync/.stfolder',
  'CamScanner/Temp/Export',
  'Pictures/Old album',
  'Download/Nearby Share',
  'data/logs/crash',
];

/** About 20,000 files, the same on every load within a day. */
export function createSamplePhone(apiLevel = 35): MemoryPhone {
  const tree = new MemoryTree();
  const random = seededRandom(7);
  const today = dayjs().startOf('day');
  const photos: string[] = [];

  const someTimeBefore = (end: dayjs.Dayjs): dayjs.Dayjs =>
    end.subtract(Math.floor(random() * 900 * 86_400), 'second');

  function addSeries(
    [pattern, count, minBytes, maxBytes]: Series,
    dateOf: (number: number) => dayjs.Dayjs,
    modifiedAt?: number
  ): void {
    for (let number = 1; number <= count; number++) {
      const date = dateOf(number);
      const path = pattern
        .replace('{d}', () => date.format('YYYYMMDD'))
        .replace('{t}', () => date.format('HHmmss'))
        .replace('{n}', String(number).padStart(4, '0'));
      const sizeBytes = Math.round(minBytes + random() * (maxBytes - minBytes));
      tree.addFile(path, { sizeBytes, modifiedAt: modifiedAt ?? date.valueOf() });
      if (path.includes('/Camera/IMG_')) photos.push(path);
    }
  }
  for (const series of SERIES) addSeries(series, () => someTimeBefore(today));
  for (const [path, sizeBytes, daysOld] of SINGLE_FILES) {
    tree.addFile(path, { sizeBytes, modifiedAt: today.subtract(daysOld, 'day').valueOf() });
  }

  const restoredAt = today.subtract(RESTORED_DAYS_AGO, 'day').valueOf();
  for (const series of RESTORED_SERIES)
    addSeries(
      series,
      () => someTimeBefore(today.subtract(YEARS_BEFORE_RESTORE, 'year')),
      restoredAt
    );
  for (const [daysAgo, shots] of BURSTS) {
    const start = today.subtract(daysAgo, 'day').hour(15);
    addSeries([`${INTERNAL}/DCIM/Camera/IMG_{d}_{t}_BURST{n}.jpg`, shots, 3 * MB, 4 * MB], number =>
      start.add(number, 'second')
    );
  }

  function copy(from: string, to: string): void {
    const original = tree.find(from);
    if (original?.kind !== 'file') return;
    const { sizeBytes, modifiedAt, pattern } = original;
    tree.addFile(to, { sizeBytes, modifiedAt: modifiedAt + 60_000, content: pattern });
  }
  photos.slice(0, 12).forEach(path => copy(path, `${INTERNAL}/Pictures/To print/${nameOf(path)}`));
  photos.slice(10, 15).forEach(path => copy(path, `${WHATSAPP}/Media/Sent/${nameOf(path)}`));
  copy(`${INTERNAL}/Documents/Passport scan.pdf`, `${INTERNAL}/Download/Passport scan (1).pdf`);
  copy(`${INTERNAL}/Backups/launcher-2.1.apk`, `${INTERNAL}/Download/launcher-2.1.apk`);
  for (const [path, extraCopies] of REPEATED_DOWNLOADS) {
    const numbered = (number: number): string => path.replace(/(\.\w+)$/, ` (${number})$1`);
    for (let number = 1; number <= extraCopies; number++) {
      copy(number === 1 ? path : numbered(number - 1), numbered(number));
    }
  }

  EMPTY_FOLDERS.forEach(path => tree.addFolder(`${INTERNAL}/${path}`));
  tree.addFolder(`${CARD}/Old album`);
  for (const folder of apiLevel >= 30 ? ['data', 'obb'] : []) {
    tree.addFolder(`${INTERNAL}/Android/${folder}`).refuses = 'reading';
  }

  return {
    tree,
    cacheDirs: [OWN_CACHE],
    volumes: [
      {
        root: INTERNAL,
        uuid: null,
        label: 'Internal',
        isPrimary: true,
        totalBytes: 118 * GB,
        systemBytes: 29.4 * GB,
      },
      {
        root: CARD,
        uuid: '3A7F-1C09',
        label: 'SD card',
        isPrimary: false,
        totalBytes: 63.8 * GB,
        systemBytes: 12 * MB,
      },
    ],
  };
}

/** A phone in use keeps filling, which gives a second scan something to report. */
export function receiveSampleVideo({ tree }: MemoryPhone): void {
  const path = `${WHATSAPP}/Media/WhatsApp Video/VID-${dayjs().format('YYYYMMDD-HHmmss')}.mp4`;
  tree.addFile(path, { sizeBytes: Math.round((20 + Math.random() * 40) * MB) });
}

/** What Android's own dialog does: every app's external cache goes. */
export function clearSampleCaches({ tree }: MemoryPhone): void {
  const apps = tree.addFolder(`${INTERNAL}/Android/data`).children.keys();
  for (const app of apps) tree.remove(`${INTERNAL}/Android/data/${app}/cache`);
}
