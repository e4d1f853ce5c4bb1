import { createOperations, type OperationServices } from '@/services/operations/operations';
import { Runner } from '@/services/operations/runner/runner';
import { OpenLists } from '@/services/operations/selection/openLists';
import type { Device } from '@/services/platform/device/gateway';
import { createPlatform } from '@/services/platform/platform';
import { openSavedScans } from '@/services/storage/scan/openSavedScans';
import { Scanner } from '@/services/storage/scan/scanner';
import { ShownScan } from '@/services/storage/scan/shownScan';
import { createStorage } from '@/services/storage/storage';
import { clearAppCaches, type AppCacheOutcome } from '@/services/tools/cache/appCaches';
import { CacheFinder } from '@/services/tools/cache/cacheFinder';
import { DuplicateFinder } from '@/services/tools/duplicates/duplicateFinder';
import { EmptyFolderFinder } from '@/services/tools/emptyFolders/emptyFolderFinder';
import { Shredder } from '@/services/tools/shred/shredder';
import { ShredHistory } from '@/services/tools/shred/shredHistory';
import type { Volume } from '@/types/storage';

import { makeRoom } from './makeRoom';

/** The services that belong to one volume. */
export interface VolumeTools {
  shown: ShownScan;
  scanner: Scanner;
  lists: OpenLists;
  duplicates: DuplicateFinder;
  emptyFolders: EmptyFolderFinder;
  cache: CacheFinder;
}

export interface Services extends OperationServices {
  runner: Runner;
  shredder: Shredder;
  shredHistory: ShredHistory;
  toolsFor(volume: Volume): VolumeTools;
  clearAppCaches(): Promise<AppCacheOutcome>;
  /** Reads the store and the device. Nothing else may be used before it resolves. */
  launch(): Promise<void>;
  /** For each return to the foreground. */
  resume(): Promise<void>;
}

export function createServices(device: Device): Services {
  const shared = createOperations(createStorage(createPlatform(device)));
  const toolsByVolume = new Map<string, VolumeTools>();
  const runner = new Runner(shared);
  const shredHistory = new ShredHistory(shared);
  shared.records.makeRoom = bytes =>
    makeRoom(bytes, shared, shared.history.jobs, shredHistory.jobs);

  function toolsFor(volume: Volume): VolumeTools {
    const key = `${volume.id}:${volume.root}`;
    let tools = toolsByVolume.get(key);
    if (!tools) {
      const shown = new ShownScan(shared, volume);
      const scanner = new Scanner(shared, shown, index => shared.guard.tidyUp(index));
      const lists = new OpenLists(shared, shown);
      tools = {
        shown,
        scanner,
        lists,
        duplicates: new DuplicateFinder(shared, scanner, copy => lists.keep([copy])),
        emptyFolders: new EmptyFolderFinder(shared, scanner),
        cache: new CacheFinder(shared, volume),
      };
      toolsByVolume.set(key, tools);
    }
    return tools;
  }

  runner.task.state.subscribe(({ result }, before) => {
    if (!result || result === before.result) return;
    // A restored file counts as kept.
    if (result.action === 'restore') shared.keptFiles.add(result.placed);
    shared.keptFiles.catchUp();
  });

  /** A card keeps its tools after it is pulled, so a job that it cut short is still accounted for. */
  function greetVolumes(): void {
    for (const volume of shared.volumes.mounted) void toolsFor(volume).shown.markSeen();
  }

  /** For what happened while the app was closed, behind others or without access. */
  async function catchUp(): Promise<void> {
    if (shared.access.state.getState().status !== 'granted') return;
    for (const volume of shared.volumes.mounted) toolsFor(volume).shown.followProtectedFolders();
    await shared.guard.tidyUp();
  }

  return {
    ...shared,
    runner,
    shredHistory,
    shredder: new Shredder(shared, shredHistory.jobs),
    toolsFor,
    clearAppCaches: () => clearAppCaches(shared),

    async launch() {
      // Only these can fail, so they come first, and a failed launch can be tried again.
      await Promise.all([shared.volumes.refresh(), shared.access.load()]);
      const stored = [
        shared.preferences,
        shared.protectedFolders,
        shared.errorLog.entries,
        shared.history,
        shared.sittings,
        shared.keptFiles,
        shared.lastClearOuts,
        shared.savedLists.all,
        shredHistory,
      ];
      await Promise.all([...stored.map(service => service.load()), openSavedScans(shared)]);
      shared.volumes.state.subscribe(greetVolumes);
      greetVolumes();
      shared.access.state.subscribe(() => void catchUp());
      await catchUp();
    },

    async resume() {
      shared.keptFiles.catchUp();
      await Promise.all([shared.access.recheck(), shared.volumes.refresh()]);
      await catchUp();
    },
  };
}
