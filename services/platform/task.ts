import { createStore } from 'zustand/vanilla';

import { AccessRemovedError, CancelledError } from '@/services/platform/errors/reasons';
import type { PlatformServices } from '@/services/platform/platform';
import { runSteps, type Steps } from '@/services/platform/steps/steps';

/** Under ten reports a second. */
const REPORT_EVERY_MS = 125;

/** What a task's work gets from it. */
export interface TaskContext<Progress> {
  readonly isStopped: boolean;
  /** Throws once the task is cancelled or has lost access. */
  throwIfStopped(): void;
  /** Called when the task is stopped, or at once if it already is. */
  onStop(listener: () => void): void;
  /** Dropped when another came just before, unless it is a `milestone`. */
  report(progress: () => Progress, milestone?: boolean): void;
  runSteps<Result>(steps: Steps<Result>): Promise<Result>;
}

export interface TaskState<Progress, Result> {
  /** Null while nothing runs. */
  progress: Progress | null;
  /** How the latest start ended, until the next start or a `reset`. */
  result: Result | null;
  error: unknown;
}

const IDLE = { progress: null, result: null, error: null };

/**
 * Gives every kind of long work the same life: it needs access, keeps the screen awake, reports
 * progress, can be cancelled, and outlives the screen that started it.
 */
export class Task<Progress, Result> {
  readonly state = createStore<TaskState<Progress, Result>>(() => IDLE);
  private active: Promise<Result> | null = null;
  private stopReason: Error | null = null;
  private stopListeners: (() => void)[] = [];

  constructor(
    readonly name: string,
    private readonly services: Pick<PlatformServices, 'device' | 'access' | 'errorLog'>
  ) {}

  /** While a task is active, a second start joins it. */
  start(
    initial: Progress,
    work: (context: TaskContext<Progress>) => Promise<Result>
  ): Promise<Result> {
    this.active ??= this.execute(initial, work);
    return this.active;
  }

  cancel(): void {
    this.stop(new CancelledError());
  }

  /** Forgets how the latest start ended. */
  reset(): void {
    if (!this.active) this.state.setState(IDLE);
  }

  /** Resolves once no stopped work is still winding down, which a start would join. */
  async ready(): Promise<void> {
    while (this.stopReason) await this.active?.catch(() => {});
  }

  private stop(reason: Error): void {
    if (!this.active || this.stopReason) return;
    this.stopReason = reason;
    this.stopListeners.forEach(listener => listener());
  }

  private async execute(
    initial: Progress,
    work: (context: TaskContext<Progress>) => Promise<Result>
  ): Promise<Result> {
    const ending: TaskState<Progress, Result> = { ...IDLE };
    this.state.setState({ ...IDLE, progress: initial });
    const unsubscribe = this.services.access.state.subscribe(({ status }) => {
      if (status !== 'granted') this.stop(new AccessRemovedError());
    });
    this.setAwake(true);
    try {
      await this.services.access.require();
      return (ending.result = await work(this.createContext()));
    } catch (error) {
      // Lost access shows up as all sorts of errors.
      ending.error = await this.services.access.explain(error);
      void this.services.errorLog.record(ending.error);
      throw ending.error;
    } finally {
      unsubscribe();
      this.setAwake(false);
      this.active = null;
      this.stopReason = null;
      this.stopListeners = [];
      this.state.setState(ending);
    }
  }

  private setAwake(awake: boolean): void {
    // The work is right without it, only likelier to be paused.
    this.services.device.setAwake(this.name, awake).catch(() => {});
  }

  private createContext(): TaskContext<Progress> {
    let lastReport = 0;
    const stopReason = (): Error | null => this.stopReason;
    const context: TaskContext<Progress> = {
      get isStopped() {
        return stopReason() !== null;
      },
      throwIfStopped: () => {
        if (this.stopReason) throw this.stopReason;
      },
      onStop: listener => (this.stopReason ? listener() : void this.stopListeners.push(listener)),
      report: (progress, milestone) => {
        if (!milestone && Math.abs(Date.now() - lastReport) < REPORT_EVERY_MS) return;
        lastReport = Date.now();
        this.state.setState({ progress: progress() });
      },
      runSteps: steps =>
        runSteps(steps, async () => {
          await this.services.device.pause();
          context.throwIfStopped();
        }),
    };
    return context;
  }
}
