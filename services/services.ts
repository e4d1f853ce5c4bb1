import { createStore, type StoreApi } from 'zustand/vanilla';

import { CacheFinder } from '@/services/cache/cacheFinder';
import { Cleaner } from '@/services/cleanup/cleaner';
import { createCore, type Core } from '@/services/core';
import type { Device } from '@/services/device/gateway';
import { DuplicateFinder } from '@/services/duplicates/duplicateFinder';
import type { JobRemoval } from '@/services/scan/afterRemoval';
import { Scanner } from '@/services/scan/scanner';
import { Shredder } from '@/services/shred/shredder';
import { ShredHistory } from '@/services/shred/shredHistory';
import type { Volume } from '@/types/storage';

/** The jobs that belong to one volume. */
export interface VolumeTools {
  scanner: Scanner;
  duplicates: DuplicateFinder;
  cache: CacheFinder;
}

export interface Services extends Core {
  cleaner: Cleaner;
  shredder: Shredder;
  shredHistory: ShredHistory;
  /** The files that the latest cleanup or shred removed. */
  lastRemoval: StoreApi<{ paths: Set<string> }>;
  toolsFor(volume: Volume): VolumeTools;
  /** Reads the store and the device. Nothing else may be used before it resolves. */
  launch(): Promise<void>;
  /** For each return to the foreground. */
  resume(): Promise<void>;
}

export function createServices(device: Device): Services {
  const core = createCore(device);
  const toolsByVolume = new Map<string, VolumeTools>();
  const lastRemoval = createStore(() => ({ paths: new Set<string>() }));

  function toolsFor(volume: Volume): VolumeTools {
    const key = `${volume.id}:${volume.root}`;
    let tools = toolsByVolume.get(key);
    if (!tools) {
      const scanner = new Scanner(core, volume);
      tools = {
        scanner,
        duplicates: new DuplicateFinder(core, scanner),
        cache: new CacheFinder(core, volume),
      };
      toolsByVolume.set(key, tools);
    }
    return tools;
  }

  async function applyRemoval(removal: JobRemoval): Promise<void> {
    const paths = new Set(removal.files.map(({ path }) => path));
    lastRemoval.setState({ paths });
    // The removal has happened whether or not the new figures can be read.
    await core.volumes.refresh().catch(() => {});
    await core.protectedFolders.saveIfUnsaved();
    for (const { scanner, duplicates, cache } of toolsByVolume.values()) {
      duplicates.forget(paths);
      cache.forget(paths);
      await scanner.applyRemoval(removal);
    }
  }

  // A card keeps its tools after it is pulled, so a job that it cut short is still accounted for.
  core.volumes.state.subscribe(({ mounted }) => mounted.forEach(toolsFor));

  const cleaner = new Cleaner(core, applyRemoval);
  const shredHistory = new ShredHistory(core);

  return {
    ...core,
    cleaner,
    shredHistory,
    shredder: new Shredder(core, shredHistory.jobs, applyRemoval),
    lastRemoval,
    toolsFor,

    async launch() {
      const stored = [
        core.preferences,
        core.protectedFolders,
        core.access,
        core.scans,
        cleaner,
        shredHistory,
      ];
      await Promise.all([...stored.map(service => service.load()), core.volumes.refresh()]);
      if (core.access.state.getState().status === 'granted') await core.guard.restoreNames();
    },

    async resume() {
      await Promise.all([core.access.recheck(), core.volumes.refresh()]);
    },
  };
}
