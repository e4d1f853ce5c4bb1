import { createStore, type StoreApi } from 'zustand/vanilla';

import { SerialQueue } from '@/services/platform/steps/serialQueue';
import { runToEnd, type Steps } from '@/services/platform/steps/steps';
import { Task, type TaskContext } from '@/services/platform/task';
import type { ChangeListener, StorageChanges } from '@/services/storage/changes/changeFeed';
import type { StorageServices } from '@/services/storage/storage';

export interface Found<Result> {
  /** Null before the first search, and during each. */
  result: Result | null;
}

/** A tool's search. Its result follows protection and the app's own changes, also during the search. */
export abstract class Finder<
  Progress,
  Result,
  Choices extends object = object,
> implements ChangeListener {
  readonly task: Task<Progress, Result>;
  readonly state: StoreApi<Found<Result> & Choices>;
  /** A change takes many steps, and must start from the result of the one before. */
  private readonly queue = new SerialQueue();

  constructor(
    protected readonly services: StorageServices,
    name: string,
    private readonly firstProgress: Progress,
    choices: Choices
  ) {
    this.task = new Task(name, services);
    this.state = createStore<Found<Result> & Choices>(() => ({ ...choices, result: null }));
    services.changes.subscribe(this);
    services.protectedFolders.state.subscribe((now, before) => {
      if (now.folders !== before.folders) void this.change(result => this.afterProtection(result));
    });
  }

  protected abstract search(context: TaskContext<Progress>): Promise<Result>;
  protected abstract afterChanges(result: Result, changes: StorageChanges): Steps<Result>;
  protected abstract afterProtection(result: Result): Steps<Result>;

  /** Looks at storage afresh. */
  find(): Promise<Result> {
    return this.task.start(this.firstProgress, context =>
      this.services.changes.during(async missed => {
        await this.queue.add(async () => this.show(null));
        const protection = this.services.protectedFolders.state;
        let { folders } = protection.getState();
        let found: Result = await this.search(context);
        while (folders !== protection.getState().folders) {
          ({ folders } = protection.getState());
          found = await context.runSteps(this.afterProtection(found));
        }
        this.show(found);
        await Promise.all(missed.map(changes => this.apply(changes)));
        return this.state.getState().result ?? found;
      })
    );
  }

  /** Resolves once the result shows every change so far. */
  settled(): Promise<void> {
    return this.queue.drained();
  }

  apply(changes: StorageChanges): Promise<void> {
    return this.change(result => this.afterChanges(result, changes));
  }

  protected change(steps: (result: Result) => Steps<Result>): Promise<void> {
    return this.queue.add(async () => {
      const { result } = this.state.getState();
      if (result !== null) this.show(await runToEnd(steps(result), this.services.device));
    });
  }

  private show(result: Result | null): void {
    this.state.setState(state => ({ ...state, result }));
  }
}
