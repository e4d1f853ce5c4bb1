import type { Disk } from '../disk';
import { createMemoryDisk } from '../memoryDisk';
import type { MemoryPhone } from '../memoryPhone';
import { seededRandom } from '../seededRandom';
import sampleClip from './sampleClip.webm';

const LATENCY_MS = { listing: 60, writing: 12, copying: 8 };

const seedOf = (text: string): number =>
  [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 1e6, 0);

/** Stands for a photo or a video's first frame. Each path gets its own, and a burst's differ by a bird. */
function drawLandscape(path: string): string {
  const random = seededRandom(seedOf(path.replace(/\d\d_BURST.*/, '')));
  const bird = 6 + (seedOf(path) % 28);
  const between = (low: number, high: number): number => Math.round(low + random() * (high - low));
  const paint = (hue: number, lightness: number): string => `fill="hsl(${hue} 45% ${lightness}%)"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 44 44" width="2200" height="2200">
    <path d="M0 0h44v44H0z" ${paint(between(180, 390), 76)}/>
    <circle cx="${between(8, 36)}" cy="${between(9, 16)}" r="5" ${paint(50, 94)}/>
    <path d="M${bird} 8q1.5-1.5 3 0q1.5-1.5 3 0" fill="none" stroke="#333" stroke-width=".4"/>
    <path d="M0 30L${between(8, 34)} ${between(15, 24)}L44 32v12H0z" ${paint(between(150, 240), 48)}/>
    <path d="M0 ${between(28, 38)}Q22 28 44 ${between(30, 40)}V44H0z" ${paint(between(70, 150), 32)}/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** The sample phone, at about a real phone's pace. */
export function createSampleDisk(phone: MemoryPhone, pause: () => Promise<void>): Disk {
  const disk = createMemoryDisk(phone, work =>
    work === 'hashing'
      ? pause()
      : new Promise(resolve =>
          setTimeout(resolve, (work === 'copying' && phone.copyingMs) || LATENCY_MS[work])
        )
  );
  return {
    ...disk,
    pictureUri: async path => drawLandscape(path),
    playerUri: async () => sampleClip,
  };
}
