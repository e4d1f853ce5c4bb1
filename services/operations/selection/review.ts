import { createStore } from 'zustand/vanilla';

import { itemCountOf, type Plan } from '@/services/operations/plan/plan';
import type { OperationResult } from '@/services/operations/runner/account';
import type { PlatformServices } from '@/services/platform/platform';
import { pathSetOf, type PathSet } from '@/services/platform/steps/largeMap';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import { filterInSteps, type Steps } from '@/services/platform/steps/steps';

import { onceStill, type Item, type Selection } from './selection';
import { waysFor, type Ways } from './ways';

export interface ReviewChoices {
  action: 'delete' | 'trash';
  takesEmptiedFolders: boolean;
}

export interface ReviewState extends ReviewChoices {
  /** For what was ticked a moment ago. `confirm` asks the selection again. */
  ways: Ways;
  isConfirming: boolean;
}

const ITEMS_PER_STEP = 500;

/** What Confirm would carry out. */
export function chosenPlanOf({ ways, action, takesEmptiedFolders }: ReviewState): Plan {
  const plan = ways[action];
  const hasFolders = action === 'delete' && takesEmptiedFolders;
  return hasFolders
    ? {
        ...plan,
        folders: plan.folders.concat(ways.emptiedFolders),
        stayingFolders: plan.stayingFolders ?? [],
      }
    : plan;
}

/** One look at a selection on the Review sheet. It has no ticks of its own. */
export class Review {
  readonly state;
  /** The sheet's rows. Nothing else can be confirmed, and an unticked row stays among them. */
  readonly offered: Plan;
  readonly canTrash: boolean;
  private readonly queue = new SerialQueue();
  private readonly stopFollowing: () => void;
  private offeredPaths: PathSet | undefined;
  private isClosed = false;

  /** Null when nothing is ticked. */
  static async of(selection: Selection, services: PlatformServices): Promise<Review | null> {
    const { result, state } = await onceStill(selection, services.device, function* () {
      const plan = yield* selection.plan();
      return yield* waysFor(plan, selection, services.volumes.mounted);
    });
    return itemCountOf(result.delete) > 0 ? new Review(services, selection, result, state) : null;
  }

  private constructor(
    private readonly services: PlatformServices,
    readonly selection: Selection,
    ways: Ways,
    private waysFrom: object
  ) {
    this.offered = ways.delete;
    this.canTrash = ways.trash.files.length > 0;
    this.state = createStore<ReviewState>(() => ({
      ways,
      // Only the user changes this, so that no untick turns Trash into Delete under their finger.
      action: this.canTrash && ways.stakes?.own !== 0 ? 'trash' : 'delete',
      takesEmptiedFolders: false,
      isConfirming: false,
    }));
    this.stopFollowing = selection.state.subscribe(() => {
      this.catchUp().catch(error => services.errorLog.record(error));
    });
  }

  /** After Confirm, a row can still be spared until the operation starts, but none can be added. */
  set(item: Item, isTicked: boolean): void {
    if (!isTicked) this.selection.set([item], false);
    else if (!this.state.getState().isConfirming)
      this.selection.set([item], true, this.offered.files);
  }

  choose(choices: Partial<ReviewChoices>): void {
    if (!this.state.getState().isConfirming) this.state.setState(choices);
  }

  /** Hands `carryOut` what is ticked, with every tap so far. Null when that is nothing. */
  async confirm(
    carryOut: (plan: Plan) => Promise<OperationResult>
  ): Promise<OperationResult | null> {
    if (this.state.getState().isConfirming) return null;
    this.state.setState({ isConfirming: true });
    try {
      await this.catchUp();
      const plan = chosenPlanOf(this.state.getState());
      return this.isClosed || itemCountOf(plan) === 0 ? null : await carryOut(plan);
    } finally {
      this.state.setState({ isConfirming: false });
    }
  }

  close(): void {
    this.isClosed = true;
    this.stopFollowing();
  }

  private catchUp(): Promise<void> {
    const { selection } = this;
    return this.queue.add(async () => {
      await selection.settled();
      if (this.isClosed || this.waysFrom === selection.state.getState()) return;
      const { result, state } = await onceStill(selection, this.services.device, () =>
        this.waysNow()
      );
      this.waysFrom = state;
      this.state.setState({ ways: result });
    });
  }

  private *waysNow(): Steps<Ways> {
    const { selection, offered } = this;
    const plan = yield* selection.plan();
    const paths = (this.offeredPaths ??= yield* pathSetOf(
      Array<Item | string>().concat(offered.files, offered.folders)
    ));
    const listed = {
      ...plan,
      files: yield* filterInSteps(plan.files, ITEMS_PER_STEP, ({ path }) => paths.has(path)),
      folders: yield* filterInSteps(plan.folders, ITEMS_PER_STEP, path => paths.has(path)),
    };
    return yield* waysFor(listed, selection, this.services.volumes.mounted);
  }
}
