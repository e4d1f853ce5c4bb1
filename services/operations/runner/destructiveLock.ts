import { createStore } from 'zustand/vanilla';

import { AppError } from '@/services/platform/errors/reasons';

export const BUSY = 'Another removal is still running. Try again when it ends.';

/** Lets one destructive job run at a time. */
export class DestructiveLock {
  readonly state = createStore(() => ({ isHeld: false }));

  async hold<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.state.getState().isHeld) throw new AppError(BUSY);
    this.state.setState({ isHeld: true });
    try {
      return await work();
    } finally {
      this.state.setState({ isHeld: false });
    }
  }
}
