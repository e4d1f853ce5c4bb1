import { MemoryPhone } from '../../support/phone';

/** What the app finds in place of Android. */
export const phone = new MemoryPhone({
  'Big/a.mp4': 30e6,
  'b.pdf': 20e6,
  'secret.txt': 5,
  'Download/game.apk': 'twins',
  'Download/game (1).apk': 'twins',
  'Android/media/com.b/cache/x': 9,
  'Nothing/': 0,
});
