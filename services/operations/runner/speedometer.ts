const WINDOW_MS = 20_000;
const FIRST_GUESS_MS = 1500;
/** A longer gap means that Android froze the app, or that the clock was set. */
const LONGEST_GAP_MS = 10_000;

/** Tells the time left from the speed of the last few seconds. */
export class Speedometer {
  private samples: { at: number; bytes: number }[] = [];

  secondsFor(bytesLeft: number, bytesSoFar: number): number | undefined {
    const at = Date.now();
    const gap = at - (this.samples.at(-1)?.at ?? at);
    const earlier = gap < 0 || gap > LONGEST_GAP_MS ? [] : this.samples;
    this.samples = [
      ...earlier.filter(sample => at - sample.at <= WINDOW_MS),
      { at, bytes: bytesSoFar },
    ];
    const [first] = this.samples;
    if (at - first.at < FIRST_GUESS_MS || bytesSoFar === first.bytes) return undefined;
    return Math.ceil((bytesLeft * (at - first.at)) / (bytesSoFar - first.bytes) / 1000);
  }
}
