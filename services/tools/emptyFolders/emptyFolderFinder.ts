import { createStore } from 'zustand/vanilla';

import type { OperationServices } from '@/services/operations/operations';
import { runToEnd } from '@/services/platform/steps/steps';
import { Task } from '@/services/platform/task';
import { stalePathsOf, type StorageChanges } from '@/services/storage/changes/changeFeed';
import type { Scanner } from '@/services/storage/scan/scanner';

import { EmptyFolderSelection } from './emptyFolderSelection';
import { findEmptyFolders, type EmptyFolder } from './findEmptyFolders';

export class EmptyFolderFinder {
  readonly task: Task<'scan' | 'search', EmptyFolder[]>;
  readonly state = createStore<{ rows: EmptyFolder[] | null }>(() => ({ rows: null }));
  readonly selection = new EmptyFolderSelection(this.state);

  constructor(
    private readonly services: OperationServices,
    private readonly scanner: Scanner
  ) {
    this.task = new Task(`emptyFolders:${scanner.volume.id}`, services);
    services.changes.subscribe(this);
  }

  /** Looks at storage afresh. */
  find(): Promise<EmptyFolder[]> {
    const { changes, protectedFolders } = this.services;
    return this.task.start('scan', context =>
      changes.during(async missed => {
        this.state.setState({ rows: null });
        const { index } = await this.scanner.freshIndex('emptyFolders', context);
        context.report(() => 'search', true);
        const protectedPaths = protectedFolders.pathsOn(this.scanner.volume.id);
        this.state.setState({
          rows: await context.runSteps(findEmptyFolders(index, protectedPaths)),
        });
        await Promise.all(missed.map(change => this.apply(change)));
        return this.state.getState().rows ?? [];
      })
    );
  }

  async apply(changes: StorageChanges): Promise<void> {
    if (changes.removedFolders.length + changes.filledFolders.length === 0) return;
    const stale = await runToEnd(stalePathsOf(changes), this.services.device);
    this.state.setState(({ rows }) => ({
      rows: rows && rows.filter(({ path }) => !stale.has(path)),
    }));
  }
}
