import { clearAppCaches, type AppCacheOutcome } from '@/services/cache/appCaches';
import { CacheFinder } from '@/services/cache/cacheFinder';
import { Cleaner } from '@/services/cleanup/cleaner';
import { createCore, type Core } from '@/services/core';
import type { Device } from '@/services/device/gateway';
import { DuplicateFinder } from '@/services/duplicates/duplicateFinder';
import { EmptyFolderFinder } from '@/services/emptyFolders/emptyFolderFinder';
import { makeRoom } from '@/services/records/makeRoom';
import { openSavedScans } from '@/services/scan/openSavedScans';
import { Scanner } from '@/services/scan/scanner';
import { ShownScan } from '@/services/scan/shownScan';
import { Shredder } from '@/services/shred/shredder';
import { ShredHistory } from '@/services/shred/shredHistory';
import type { Volume } from '@/types/storage';

/** The services that belong to one volume. */
export interface VolumeTools {
  shown: ShownScan;
  scanner: Scanner;
  duplicates: DuplicateFinder;
  emptyFolders: EmptyFolderFinder;
  cache: CacheFinder;
}

export interface Services extends Core {
  cleaner: Cleaner;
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
  const core = createCore(device);
  const toolsByVolume = new Map<string, VolumeTools>();
  const cleaner = new Cleaner(core);
  const shredHistory = new ShredHistory(core, cleaner);
  core.records.makeRoom = bytes => makeRoom(bytes, core, cleaner.jobs, shredHistory.jobs);
  core.changes.subscribe({ apply: () => core.protectedFolders.saveIfUnsaved() });
  core.changes.subscribe(core.protectedFolders.tracker);

  function toolsFor(volume: Volume): VolumeTools {
    const key = `${volume.id}:${volume.root}`;
    let tools = toolsByVolume.get(key);
    if (!tools) {
      const shown = new ShownScan(core, volume);
      const scanner = new Scanner(core, shown);
      tools = {
        shown,
        scanner,
        duplicates: new DuplicateFinder(core, scanner),
        emptyFolders: new EmptyFolderFinder(core, scanner),
        cache: new CacheFinder(core, volume),
      };
      toolsByVolume.set(key, tools);
    }
    return tools;
  }

  /** A card keeps its tools after it is pulled, so a job that it cut short is still accounted for. */
  function greetVolumes(): void {
    for (const volume of core.volumes.mounted) void toolsFor(volume).shown.markSeen();
  }

  /** Other apps rename folders while this one is closed, behind them or without access. */
  function followProtectedFolders(): void {
    if (core.access.state.getState().status !== 'granted') return;
    for (const volume of core.volumes.mounted) toolsFor(volume).shown.followProtectedFolders();
  }

  return {
    ...core,
    cleaner,
    shredHistory,
    shredder: new Shredder(core, shredHistory.jobs),
    toolsFor,
    clearAppCaches: () => clearAppCaches(core),

    async launch() {
      // Only these can fail, so they come first, and a failed launch can be tried again.
      await Promise.all([core.volumes.refresh(), core.access.load()]);
      const stored = [
        core.preferences,
        core.protectedFolders,
        core.errorLog.entries,
        cleaner,
        shredHistory,
      ];
      await Promise.all([...stored.map(service => service.load()), openSavedScans(core)]);
      if (core.access.state.getState().status === 'granted') await core.guard.restoreNames();
      core.volumes.state.subscribe(greetVolumes);
      greetVolumes();
      core.access.state.subscribe(followProtectedFolders);
      followProtectedFolders();
    },

    async resume() {
      await Promise.all([core.access.recheck(), core.volumes.refresh()]);
      followProtectedFolders();
    },
  };
}
