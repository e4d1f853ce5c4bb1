/** Runs work one piece after another. A failure does not hold up what follows. */
export class SerialQueue {
  private last: Promise<unknown> = Promise.resolve();

  add<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(work);
    this.last = result.catch(() => {});
    return result;
  }

  /** Resolves when nothing is left, what was added meanwhile included. */
  async drained(): Promise<void> {
    for (let awaited; awaited !== this.last;) await (awaited = this.last);
  }
}
