import { shallow } from 'zustand/vanilla/shallow';

import type { OperationServices } from '@/services/operations/operations';
import { planToDelete, type Plan, type PlannedFile } from '@/services/operations/plan/plan';
import { eachInSteps, runToEnd, type Steps } from '@/services/platform/steps/steps';
import type { Matches } from '@/services/storage/query/matches';
import { together, within, without } from '@/services/storage/query/matchSets';
import type { Total } from '@/types/storage';

import { largestFirst } from './listPlan';
import type { ListStore } from './listStore';
import { canBeTickedWhole, isOfTrash, type Offer } from './offers';
import type { OpenLists } from './openLists';
import { isFile, type Item, type Selection, type Tick } from './selection';

export interface Standing {
  ticked: Total;
  /** Ticking the whole list leaves these out. */
  keptCount: number;
}

const FILES_PER_STEP = 5000;

/** What is ticked in all the lists of Worth a look. It has no ticks of its own. */
export class ClearOut implements Selection {
  readonly state: Selection['state'];
  private readonly stores: Map<Offer, ListStore>;

  constructor(
    private readonly services: Pick<OperationServices, 'lastClearOuts' | 'keptFiles' | 'device'>,
    private readonly lists: OpenLists,
    readonly offers: Offer[]
  ) {
    this.stores = new Map(offers.map(offer => [offer, lists.open({ filter: offer.filter })]));
    const states = [...this.stores.values(), services.keptFiles].map(({ state }) => state);
    let current: object[] = [];
    function getState(): object {
      const next = states.map(state => state.getState());
      return shallow(next, current) ? current : (current = next);
    }
    this.state = {
      getState,
      getInitialState: getState,
      subscribe(listener) {
        const stops = states.map(state => state.subscribe(listener));
        return () => stops.forEach(stop => stop());
      },
    };
  }

  /** Those that were cleared whole the last time and hold files again, and whether that was to the trash. */
  get lastTime(): { offers: Offer[]; wasTrashed: boolean } {
    const last = this.services.lastClearOuts.items.find(({ id }) => id === this.lists.volumeId);
    return {
      offers: this.offers.filter(
        offer => last?.offerIds.includes(offer.id) && canBeTickedWhole(offer)
      ),
      wasTrashed: last?.wasTrashed ?? false,
    };
  }

  /** Whether some of the ticks are from before a restart. */
  get isResumed(): boolean {
    return [...this.stores.values()].some(
      ({ state }) => state.getState().ticked?.note === 'resumed'
    );
  }

  /** By each offer's id. A file counts as ticked in every list that holds it. */
  *standings(): Steps<Map<string, Standing>> {
    const all = yield* this.files();
    const standings = new Map<string, Standing>();
    for (const [{ id, matches }, { tickedFiles }] of this.stores) {
      const shared = all && (yield* within(all, matches));
      const ticked = shared && tickedFiles ? yield* together(shared, tickedFiles) : shared;
      const kept = yield* this.services.keptFiles.among(
        shared ? yield* without(matches, shared) : matches
      );
      standings.set(id, {
        ticked: { bytes: ticked?.bytes ?? 0, fileCount: ticked?.fileCount ?? 0 },
        keptCount: kept.fileCount,
      });
    }
    return standings;
  }

  setOffers(offers: Offer[], isTicked: boolean): void {
    for (const [offer, store] of this.stores) {
      if (!offers.includes(offer)) continue;
      if (isTicked && canBeTickedWhole(offer)) this.lists.tickUnseen(store);
      if (isTicked) continue;
      store.dispatchIfInUse({ type: 'cleared' });
      this.stores.forEach(other =>
        other.dispatchIfInUse({ type: 'without', files: offer.matches })
      );
    }
  }

  settled(): Promise<void> {
    return this.lists.idle();
  }

  tickOf(item: Item): Tick {
    return [...this.stores.values()].some(store => store.tickOf(item));
  }

  set(items: Item[], isTicked: boolean): void {
    const files = items.filter(isFile);
    if (!isTicked) return this.lists.keep(files);
    for (const [offer, store] of this.stores) {
      const own = files.filter(({ group }) => group === offer);
      if (own.length > 0) store.set(own, true);
    }
  }

  /** A file that is ticked in two lists stands in the first. */
  *plan(): Steps<Plan> {
    const planned: PlannedFile[] = [];
    const ticked = this.ticked();
    let earlier: Matches | null = null;
    for (const [group, files] of ticked) {
      const own = earlier ? yield* without(files, earlier) : files;
      yield* eachInSteps(yield* largestFirst(own), FILES_PER_STEP, file =>
        planned.push(Object.assign(file, { group }))
      );
      earlier = earlier ? yield* together(earlier, files) : files;
    }
    const subject = (ticked.length === 1 && ticked[0][0].suggestion) || 'worthALook';
    return { ...planToDelete('dashboard', planned), subject };
  }

  *files(): Steps<Matches | null> {
    let all: Matches | null = null;
    for (const [, files] of this.ticked()) all = all ? yield* together(all, files) : files;
    return all;
  }

  /** Only what would be safe to repeat is remembered: no move, and never the trash. */
  async confirmed(action: Plan['action']): Promise<void> {
    const { lastClearOuts, device } = this.services;
    const cleared = this.ticked().filter(([{ filter }]) => !isOfTrash(filter));
    if (action === 'move' || cleared.length === 0) return;
    await lastClearOuts.put({
      id: this.lists.volumeId,
      order: Date.now(),
      offerIds: await runToEnd(this.idsOfWhole(cleared), device),
      wasTrashed: action === 'trash',
    });
  }

  /** A list is whole if all of it is ticked but what the user has kept. */
  private *idsOfWhole(cleared: [Offer, Matches][]): Steps<string[]> {
    const ids: string[] = [];
    for (const [{ id, matches }, files] of cleared) {
      const left = yield* without(matches, files);
      if ((yield* this.services.keptFiles.among(left)).fileCount === left.fileCount) ids.push(id);
    }
    return ids;
  }

  private ticked(): [Offer, Matches][] {
    return this.offers.flatMap((offer): [Offer, Matches][] => {
      const files = this.stores.get(offer)?.tickedFiles;
      return files ? [[offer, files]] : [];
    });
  }
}
