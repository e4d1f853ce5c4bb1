import { createStore } from 'zustand/vanilla';

import { Refusal } from '@/services/platform/errors/reasons';

/** Lets one destructive job run at a time. */
export class DestructiveLock {
  readonly state = createStore(() => ({ isHeld: false }));

  async hold<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.state.getState().isHeld) throw new Refusal('BUSY');
    this.state.setState({ isHeld: true });
    try {
      return await work();
    } finally {
      this.state.setState({ isHeld: false });
    }
  }
}
