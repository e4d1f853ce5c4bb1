/**
 * How a file came to lie where it does, from the most lasting home to the least. `app` is what an
 * app keeps for itself, such as stickers. When in doubt, a file is the user's `own`.
 */
export const ORIGINS = ['camera', 'own', 'download', 'chat', 'app', 'temporary'] as const;
export type Origin = (typeof ORIGINS)[number];

/** Nobody chose its place: it lies where it arrived. */
export function isReceived(origin: Origin): boolean {
  return origin === 'download' || origin === 'chat' || origin === 'temporary';
}
