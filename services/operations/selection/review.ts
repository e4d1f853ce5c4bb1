import { createStore } from 'zustand/vanilla';

import { moveTargetsFor } from '@/services/operations/plan/move';
import { itemCountOf, type Plan } from '@/services/operations/plan/plan';
import { bytesNeededFor } from '@/services/operations/plan/room';
import { TargetFolders } from '@/services/operations/plan/targetFolders';
import type { OperationResult } from '@/services/operations/runner/account';
import { CancelledError } from '@/services/platform/errors/reasons';
import type { PlatformServices } from '@/services/platform/platform';
import { pathSetOf, type PathSet } from '@/services/platform/steps/largeMap';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import { filterInSteps, type Steps } from '@/services/platform/steps/steps';
import type { MountedVolume } from '@/services/platform/volumes';
import type { Volume } from '@/types/storage';

import { onceStill, type Item, type Selection } from './selection';
import { waysFor, type Ways } from './ways';

export interface ReviewChoices {
  action: 'delete' | 'trash' | 'move';
  /** Where a move would take the files. */
  target: Volume | undefined;
  takesEmptiedFolders: boolean;
}

/** What the user has asked for already. */
export type Wanted = Partial<Pick<ReviewChoices, 'action' | 'target'>>;

export interface ReviewState extends ReviewChoices {
  /** For what was ticked a moment ago. `confirm` asks the selection again. */
  ways: Ways;
  /** What the chosen move takes on its target. Null until that has been looked at. */
  neededBytes: number | null;
  isConfirming: boolean;
}

const ITEMS_PER_STEP = 500;

/** What Confirm would carry out. */
export function chosenPlanOf({ ways, action, target, takesEmptiedFolders }: ReviewState): Plan {
  if (action === 'move') {
    const isAll =
      ways.trash.files.length === ways.delete.files.length && ways.trash.files.length > 0;
    return { ...(isAll ? ways.delete : ways.trash), action, target };
  }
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
  /** How many of its files each group has, in their order. */
  readonly groupSizes: number[];
  readonly canTrash: boolean;
  readonly moveTargets: MountedVolume[];
  private readonly targetFolders = new Map<string, TargetFolders>();
  private readonly queue = new SerialQueue();
  private readonly stopFollowing: () => void;
  private offeredPaths: PathSet | undefined;
  private isClosed = false;

  /** Null when nothing is ticked. */
  static async of(
    selection: Selection,
    services: PlatformServices,
    wanted: Wanted = {}
  ): Promise<Review | null> {
    // A drive may have been plugged in since the list was opened.
    await services.volumes.refresh().catch(() => {});
    const { result, state } = await onceStill(selection, services.device, function* () {
      const plan = yield* selection.plan();
      return yield* waysFor(plan, selection, services.volumes.mounted);
    });
    return itemCountOf(result.delete) > 0
      ? new Review(services, selection, result, state, wanted)
      : null;
  }

  private constructor(
    private readonly services: PlatformServices,
    readonly selection: Selection,
    ways: Ways,
    private waysFrom: object,
    wanted: Wanted
  ) {
    this.offered = ways.delete;
    this.groupSizes = [...ways.overview.groups.values()].map(({ fileCount }) => fileCount);
    this.canTrash = ways.trash.files.length > 0;
    this.moveTargets = this.canTrash
      ? moveTargetsFor(ways.trash.files[0].path, services.volumes.mounted)
      : [];
    this.state = createStore<ReviewState>(() => ({
      ways,
      // Only the user changes this, so that no untick turns Trash into Delete under their finger.
      action: this.firstActionFor(ways, wanted.action),
      target: this.moveTargets.find(({ id }) => id === wanted.target?.id) ?? this.moveTargets[0],
      neededBytes: null,
      takesEmptiedFolders: false,
      isConfirming: false,
    }));
    this.measureMove();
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
    if (this.state.getState().isConfirming) return;
    this.state.setState({ ...choices, neededBytes: null });
    this.measureMove();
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
      if (this.isClosed || itemCountOf(plan) === 0) return null;
      this.selection.confirmed?.(plan.action);
      return await carryOut(plan);
    } finally {
      this.state.setState({ isConfirming: false });
    }
  }

  close(): void {
    this.isClosed = true;
    this.stopFollowing();
  }

  private firstActionFor({ stakes }: Ways, wanted: Wanted['action']): ReviewChoices['action'] {
    if (!this.canTrash || wanted === 'delete') return 'delete';
    if (wanted === 'move' && this.moveTargets.length > 0) return 'move';
    return wanted || stakes?.own !== 0 ? 'trash' : 'delete';
  }

  private measureMove(): void {
    const { device, errorLog } = this.services;
    const asked = this.state.getState();
    const { action, target, ways } = asked;
    if (action !== 'move' || !target) return;
    const folders = this.targetFolders.get(target.id) ?? new TargetFolders(device, target.root);
    this.targetFolders.set(target.id, folders);
    const throwIfOutdated = (): void => {
      const now = this.state.getState();
      if (this.isClosed || now.ways !== ways || now.target !== target) throw new CancelledError();
    };
    bytesNeededFor(chosenPlanOf(asked), folders, this.services, throwIfOutdated)
      .then(neededBytes => {
        throwIfOutdated();
        this.state.setState({ neededBytes });
      })
      .catch(errorLog.reasonCodeOf);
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
      this.state.setState({ ways: result, neededBytes: null });
      this.measureMove();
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
