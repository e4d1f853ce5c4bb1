import { createStore } from 'zustand/vanilla';

import type { Plan } from '@/services/operations/plan/plan';
import { Refusal } from '@/services/platform/errors/reasons';

interface LockState {
  isHeld: boolean;
  /** What the job carries out. A shred has none. */
  plan?: Plan;
}

/** Lets one destructive job run at a time. */
export class DestructiveLock {
  readonly state = createStore<LockState>(() => ({ isHeld: false }));

  async hold<Result>(work: () => Promise<Result>, plan?: Plan): Promise<Result> {
    if (this.state.getState().isHeld) throw new Refusal('BUSY');
    this.state.setState({ isHeld: true, plan });
    try {
      return await work();
    } finally {
      this.state.setState({ isHeld: false, plan: undefined });
    }
  }
}
