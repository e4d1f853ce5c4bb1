import { shallow } from 'zustand/vanilla/shallow';

import type { OperationServices } from '@/services/operations/operations';
import { planToDelete, type Plan, type PlannedFile } from '@/services/operations/plan/plan';
import { eachInSteps, type Steps } from '@/services/platform/steps/steps';
import type { Matches } from '@/services/storage/query/matches';
import { together, without } from '@/services/storage/query/matchSets';

import { largestFirst } from './listPlan';
import type { ListStore } from './listStore';
import { canBeTickedWhole, type Offer } from './offers';
import type { OpenLists } from './openLists';
import { isFile, type Item, type Selection, type Tick } from './selection';

const FILES_PER_STEP = 5000;

/** What is ticked in all the lists of Worth a look. It has no ticks of its own. */
export class ClearOut implements Selection {
  readonly state: Selection['state'];
  private readonly stores: Map<Offer, ListStore>;

  constructor(
    private readonly services: Pick<OperationServices, 'lastClearOuts'>,
    private readonly lists: OpenLists,
    readonly offers: Offer[]
  ) {
    this.stores = new Map(offers.map(offer => [offer, lists.open({ filter: offer.filter })]));
    const states = [...this.stores.values()].map(({ state }) => state);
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

  /** Those that were ticked whole the last time, and hold files again. */
  get lastTime(): Offer[] {
    const last = this.services.lastClearOuts.items.find(({ id }) => id === this.lists.volumeId);
    return this.offers.filter(
      offer => last?.offerIds.includes(offer.id) && canBeTickedWhole(offer)
    );
  }

  tickedIn(offer: Offer): Matches | null {
    const files = this.stores.get(offer)?.state.getState().ticked?.files;
    return files?.fileCount ? files : null;
  }

  setOffers(offers: Offer[], isTicked: boolean): void {
    for (const [offer, store] of this.stores) {
      if (!offers.includes(offer)) continue;
      if (isTicked && canBeTickedWhole(offer)) this.lists.tickUnseen(store);
      if (!isTicked) store.dispatch({ type: 'cleared' });
    }
  }

  async settled(): Promise<void> {
    for (const store of this.stores.values()) await store.idle();
  }

  tickOf(item: Item): Tick {
    return [...this.stores.values()].some(store => store.tickOf(item));
  }

  set(items: Item[], isTicked: boolean): void {
    const files = items.filter(isFile);
    if (!isTicked) return this.lists.spare(files);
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

  /** A list that was trimmed is not remembered, since ticking it again would take what was kept. */
  confirmed(): void {
    const whole = this.offers.filter(offer => this.tickedIn(offer)?.fileCount === offer.fileCount);
    void this.services.lastClearOuts.put({
      id: this.lists.volumeId,
      order: Date.now(),
      offerIds: whole.map(({ id }) => id),
    });
  }

  private ticked(): [Offer, Matches][] {
    return this.offers.flatMap((offer): [Offer, Matches][] => {
      const files = this.tickedIn(offer);
      return files ? [[offer, files]] : [];
    });
  }
}
