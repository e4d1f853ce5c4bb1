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
import { isFile } from './selection';

/** More than this come from Select all, which is one tap to repeat. */
const MOST_SAVED_MARKS = 20_000;

/** One volume's lists. Each outlives its screen, and its marks outlive the process. */
export class OpenLists {
  private readonly stores = new Map<string, ListStore>();
  private readonly unsaved = new Set<ListStore>();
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
    for (const source of [shown.state, services.protectedFolders.state])
      source.subscribe(() => this.stores.forEach(store => store.dispatchIfInUse()));
  }

  get volumeId(): string {
    return this.shown.volume.id;
  }

  /** A list, so that what is kept follows the index and is saved just as marks are. */
  get kept(): ListStore {
    return this.open({ filter: {}, isOfKept: true });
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
    await this.saves.drained();
  }

  /** Resolves once every tap so far has taken effect. Twice, since a tap in one list reaches the others. */
  async idle(): Promise<void> {
    for (let round = 0; round < 2; round++)
      for (const store of this.stores.values()) await store.idle();
  }

  /** For a list whose rows the user does not see, so it leaves out what they have chosen to keep. */
  tickUnseen(store: ListStore): void {
    store.choose(NO_NARROWING);
    store.dispatch({ type: 'allBut', kept: this.kept.tickedFiles });
  }

  /** The list of a folder above this one in which some of its files are ticked. */
  tickedAbove(path: string): ListStore | undefined {
    return [...this.stores.values()].find(
      store => store.scope.folder && relativeTo(store.scope.folder, path) && store.tickOf({ path })
    );
  }

  /** Who keeps a file in one place must not lose it through a mark in another. */
  spare(files: FileEntry[], sparedIn?: ListStore): void {
    if (files.length === 0) return;
    const { kept } = this;
    kept.set(files, true);
    for (const store of this.stores.values())
      if (store !== sparedIn && store !== kept)
        store.dispatchIfInUse({ type: 'sparedElsewhere', files });
  }

  private create(scope: ListScope, choices: ListChoices, sitting?: Promise<Sitting>): ListStore {
    const store: ListStore = new ListStore(this.services, this.shown, scope, {
      choices,
      sitting,
      onChoice: scope.isOfKept
        ? undefined
        : ({ spared, ticked }) => {
            this.spare(spared, store);
            if (ticked.fileCount > 0) this.kept.dispatchIfInUse({ type: 'without', files: ticked });
          },
    });
    this.stores.set(keyOf(scope), store);
    store.state.subscribe(({ ticked }, { ticked: earlier }) => {
      const holdsFiles = ticked?.files.fileCount || (earlier ? earlier.files.fileCount : sitting);
      const isSame =
        ticked?.list === earlier?.list && ticked?.files.fileCount === earlier?.files.fileCount;
      if (holdsFiles && !isSame) this.saveSoon(store);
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
