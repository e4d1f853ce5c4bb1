import { createStore } from 'zustand/vanilla';

import type { OperationServices } from '@/services/operations/operations';
import { overviewOf, type Overview } from '@/services/operations/plan/overview';
import { itemCountOf, type Plan } from '@/services/operations/plan/plan';
import type { OperationResult } from '@/services/operations/runner/account';
import { pathSetOf, type PathSet } from '@/services/platform/steps/largeMap';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import { filterInSteps, runToEnd, type Steps } from '@/services/platform/steps/steps';

import { planOnceStill, type Item, type Selection } from './selection';

export interface ReviewState {
  /** What was ticked a moment ago. It is for showing: `confirm` asks the selection again. */
  chosen: Plan;
  overview: Overview | null;
  isCameraMeant: boolean;
  isConfirming: boolean;
}

type Needs = Pick<OperationServices, 'device' | 'volumes' | 'errorLog'>;

const ITEMS_PER_STEP = 500;

/** One look at a selection on the Review sheet. It has no ticks of its own. */
export class Review {
  readonly state;
  private readonly queue = new SerialQueue();
  private readonly stopFollowing: () => void;
  private offeredPaths: PathSet | undefined;
  /** The plan that the overview is of. */
  private summarized: Plan | undefined;
  private isClosed = false;

  /** Null when nothing is ticked. */
  static async of(selection: Selection, services: Needs): Promise<Review | null> {
    const { plan, state } = await planOnceStill(selection, services.device);
    return itemCountOf(plan) > 0 ? new Review(services, selection, plan, state) : null;
  }

  /** `offered` has the sheet's rows. Nothing else can be confirmed, and an unticked row stays in it. */
  private constructor(
    private readonly services: Needs,
    readonly selection: Selection,
    readonly offered: Plan,
    private chosenFrom: object
  ) {
    this.state = createStore<ReviewState>(() => ({
      chosen: offered,
      overview: null,
      isCameraMeant: false,
      isConfirming: false,
    }));
    const follow = (): void => void this.catchUp().catch(error => services.errorLog.record(error));
    this.stopFollowing = selection.state.subscribe(follow);
    follow();
  }

  /** After Confirm, a row can still be spared until the removal starts, but none can be added. */
  set(item: Item, isTicked: boolean): void {
    if (!isTicked || !this.state.getState().isConfirming) this.selection.set([item], isTicked);
  }

  setCameraMeant(isCameraMeant: boolean): void {
    this.state.setState({ isCameraMeant });
  }

  /** Hands `carryOut` what is ticked, with every tap so far. Null when that may not go, or is nothing. */
  async confirm(
    carryOut: (plan: Plan) => Promise<OperationResult>
  ): Promise<OperationResult | null> {
    if (this.state.getState().isConfirming) return null;
    this.state.setState({ isConfirming: true });
    try {
      await this.catchUp();
      const state = this.state.getState();
      if (this.isClosed || !canConfirm(state)) return null;
      return await carryOut(state.chosen);
    } finally {
      this.state.setState({ isConfirming: false });
    }
  }

  close(): void {
    this.isClosed = true;
    this.stopFollowing();
  }

  private catchUp(): Promise<void> {
    const { selection, state } = this;
    const { device, volumes } = this.services;
    return this.queue.add(async () => {
      while (!this.isClosed) {
        await selection.settled();
        let { chosen } = state.getState();
        if (this.chosenFrom !== selection.state.getState()) {
          const now = await planOnceStill(selection, device);
          chosen = await runToEnd(this.offeredPartOf(now.plan), device);
          this.chosenFrom = now.state;
          state.setState({ chosen });
        } else if (this.summarized === chosen) return;
        state.setState({ overview: await runToEnd(overviewOf(chosen, volumes.mounted), device) });
        this.summarized = chosen;
      }
    });
  }

  private *offeredPartOf(plan: Plan): Steps<Plan> {
    const { files, folders } = this.offered;
    const paths = (this.offeredPaths ??= yield* pathSetOf(
      Array<Item | string>().concat(files, folders)
    ));
    return {
      ...plan,
      files: yield* filterInSteps(plan.files, ITEMS_PER_STEP, ({ path }) => paths.has(path)),
      folders: yield* filterInSteps(plan.folders, ITEMS_PER_STEP, path => paths.has(path)),
    };
  }
}

export function canConfirm({ chosen, overview, isCameraMeant }: ReviewState): boolean {
  return overview !== null && itemCountOf(chosen) > 0 && (!overview.cameraCount || isCameraMeant);
}
