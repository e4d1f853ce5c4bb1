import type { OperationServices } from '@/services/operations/operations';
import { relativeTo } from '@/services/platform/device/paths';
import { SerialQueue } from '@/services/platform/steps/serialQueue';
import { runToEnd } from '@/services/platform/steps/steps';
import { isAlbum } from '@/services/storage/fileIndex/isAlbum';
import { allFiles } from '@/services/storage/query/matches';
import { NO_NARROWING } from '@/services/storage/query/narrowing';
import type { ShownScan } from '@/services/storage/scan/shownScan';
import type { FileEntry } from '@/types/storage';

import { BY_MONTH, keyOf, type ListChoices, type ListScope } from './listChoices';
import { ListStore, type Sitting } from './listStore';
import type { Choice } from './listTicks';
import { isFile } from './selection';

/** More than this come from Select all, which is one tap to repeat. */
const MOST_SAVED_MARKS = 20_000;

/** One volume's lists. Each outlives its screen, and its marks outlive the process. */
export class OpenLists {
  private readonly stores = new Map<string, ListStore>();
  private readonly unsaved = new Set<ListStore>();
  /** Those whose stored marks could not be read, and may be at the next launch. */
  private readonly unread = new Set<ListStore>();
  private readonly saves = new SerialQueue();

  constructor(
    private readonly services: OperationServices,
    private readonly shown: ShownScan
  ) {
    const { sittings } = services;
    // At once, so that marks follow their files while their list is still closed.
    for (const record of sittings.on(shown.volume.id)) {
      const sitting = shown.settled().then(() => sittings.read(record));
      this.create(record.scope, record.choices, sitting);
    }
    services.changes.subscribe({
      apply: ({ forgottenNames }) => {
        for (const store of forgottenNames.length > 0 ? this.stores.values() : [])
          if (store.dropWaitingMarks()) this.saveSoon(store);
      },
    });
    for (const source of [shown.state, services.protectedFolders.state])
      source.subscribe(() => this.stores.forEach(store => store.dispatchIfInUse()));
  }

  get volumeId(): string {
    return this.shown.volume.id;
  }

  open(scope: ListScope): ListStore {
    const known = this.stores.get(keyOf(scope));
    if (known) return known;
    const { index } = this.shown.state.getState();
    return this.create(
      scope,
      index && scope.folder && isAlbum(index, scope.folder) ? BY_MONTH : {}
    );
  }

  /** Resolves once every tap so far has taken effect, and has been saved. */
  async settled(): Promise<void> {
    await this.idle();
    await Promise.all([this.saves.drained(), this.services.keptFiles.settled()]);
  }

  /** Resolves once every tap so far has taken effect. Twice, since a tap in one list reaches the others. */
  async idle(): Promise<void> {
    for (let round = 0; round < 2; round++)
      for (const store of this.stores.values()) await store.idle();
    await this.services.keptFiles.idle();
  }

  /** For a list whose rows the user does not see, so it leaves out what they have chosen to keep. */
  tickUnseen(store: ListStore): void {
    if (!this.services.keptFiles.checkKnown()) return;
    store.choose(NO_NARROWING);
    store.dispatch({ type: 'allBut', keptAmong: files => this.services.keptFiles.among(files) });
  }

  /** The list of a folder above this one in which some of its files are ticked. */
  tickedAbove(path: string): ListStore | undefined {
    return [...this.stores.values()].find(
      store => store.scope.folder && relativeTo(store.scope.folder, path) && store.tickOf({ path })
    );
  }

  /** Records these files as kept, and unticks them in every other list. */
  keep(files: FileEntry[], keptIn?: ListStore): void {
    this.services.keptFiles.add(files);
    this.untick(files, keptIn);
  }

  private untick(files: FileEntry[], except?: ListStore): void {
    for (const store of files.length > 0 ? this.stores.values() : []) {
      if (store !== except) store.dispatchIfInUse({ type: 'sparedElsewhere', files });
      // Its stored marks may hold these files, so they are replaced.
      if (this.unread.delete(store)) this.saveSoon(store);
    }
  }

  private noteChoice(store: ListStore, { named, areTicked, unticked }: Choice): void {
    if (areTicked) return;
    if (named.length > 0) this.keep(named, store);
    // Unticking a month trims a row of Worth a look. Elsewhere it may only take back a tap.
    else if (this.isWorthALook(store.scope)) this.keep(unticked, store);
    else this.untick(unticked, store);
  }

  private isWorthALook(scope: ListScope): boolean {
    const saved = this.services.savedLists.all.items;
    return (
      !!scope.filter.suggestion || saved.some(({ filter }) => keyOf({ filter }) === keyOf(scope))
    );
  }

  private create(
    scope: ListScope,
    choices: ListChoices,
    sitting?: Promise<Sitting | null>
  ): ListStore {
    let savedCount = 0;
    void sitting?.then(saved => {
      if (saved) savedCount = saved.marks.length;
      else this.unread.add(store);
    });
    const store: ListStore = new ListStore(this.services, this.shown, scope, {
      choices,
      sitting,
      onChoice: choice => this.noteChoice(store, choice),
    });
    this.stores.set(keyOf(scope), store);
    // No action both ticks and unticks, so the ticks change only with their count.
    store.state.subscribe(({ ticked }) => {
      const count = ticked?.files.fileCount ?? 0;
      const hasLostPlace =
        count > 0 && store.place !== null && isFile(store.place) && !store.lists(store.place);
      if (hasLostPlace) store.notePlace(null);
      if ((count === savedCount && !hasLostPlace) || store.isResuming) return;
      savedCount = count;
      this.saveSoon(store);
    });
    return store;
  }

  /** Taps that come during a save share the next one. */
  private saveSoon(store: ListStore): void {
    if (this.unsaved.has(store)) return;
    this.unsaved.add(store);
    this.saves.add(() => this.save(store)).catch(error => this.services.errorLog.record(error));
  }

  private async save(store: ListStore): Promise<void> {
    await store.idle();
    this.unsaved.delete(store);
    const { scope, place } = store;
    const { ticked, choices } = store.state.getState();
    const { volumeId } = this;
    const isSaved = ticked && ticked.files.fileCount <= MOST_SAVED_MARKS;
    await this.services.sittings.save(
      { id: `${volumeId}:${keyOf(scope)}`, volumeId, scope, choices },
      {
        marks: isSaved ? await runToEnd(allFiles(ticked.files), this.services.device) : [],
        // The name of a file that is gone must not be kept.
        place: place && isFile(place) && store.lists(place) ? place : null,
      }
    );
  }
}
