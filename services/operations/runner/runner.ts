import type { Job } from '@/services/operations/guard/executor';
import type { OperationServices } from '@/services/operations/operations';
import { itemCountOf, type Plan } from '@/services/operations/plan/plan';
import { requireRoomFor } from '@/services/operations/plan/room';
import { mapInSteps, runToEnd } from '@/services/platform/steps/steps';
import { Task, type TaskContext } from '@/services/platform/task';
import { volumeHolding } from '@/services/platform/volumes';
import type { StorageChanges } from '@/services/storage/changes/changeFeed';

import { Account, type OperationProgress, type OperationResult } from './account';
import { carryOut } from './carryOut';
import { Speedometer } from './speedometer';

const FILES_PER_STEP = 5000;

/** Runs one operation at a time, whatever its action: with progress, Stop, an account and a record. */
export class Runner {
  readonly task: Task<OperationProgress, OperationResult>;
  private readonly confirmed = new WeakMap<Plan, Promise<OperationResult>>();

  constructor(private readonly services: OperationServices) {
    this.task = new Task('operation', services);
  }

  /** A plan runs once, however often it is confirmed. It rejects only if nothing was tried. */
  confirm(plan: Plan): Promise<OperationResult> {
    const first = {
      action: plan.action,
      done: 0,
      total: itemCountOf(plan),
      doneBytes: 0,
      totalBytes: 0,
    };
    const result =
      this.confirmed.get(plan) ??
      this.services.lock.hold(
        () => this.task.start(first, context => this.run(plan, context)),
        plan
      );
    this.confirmed.set(plan, result);
    result.catch(() => this.confirmed.delete(plan));
    return result;
  }

  private async run(plan: Plan, context: TaskContext<OperationProgress>): Promise<OperationResult> {
    const { services } = this;
    const { device, volumes } = services;
    if (plan.action !== 'restore') await services.protectedFolders.requireKnown();
    await volumes.refresh().catch(() => {});
    const before = volumes.mounted;
    const totals = { action: plan.action, total: itemCountOf(plan), totalBytes: 0 };
    const paths = await runToEnd(
      mapInSteps(plan.files, FILES_PER_STEP, ({ path, sizeBytes }) => {
        totals.totalBytes += sizeBytes;
        return path;
      }),
      device
    );

    if (plan.target)
      await requireRoomFor(plan, totals.totalBytes, services, context.throwIfStopped);

    const result = await services.changes.track(
      paths.concat(plan.folders, plan.target?.root ?? []),
      changes => this.runAndRecord(plan, changes, totals, context),
      context
    );
    // The app's private cache lies on no volume, and takes its space from the primary one.
    const source = volumeHolding(before, paths[0] ?? plan.folders[0] ?? '') ?? before[0];
    const touched = [source, ...before.filter(({ id }) => id === plan.target?.id)];
    result.freeSpace = touched.flatMap(({ id, capacity }) => {
      const after = volumes.mounted.find(volume => volume.id === id)?.capacity.freeBytes;
      return after === undefined ? [] : { volumeId: id, before: capacity.freeBytes, after };
    });
    return result;
  }

  private async runAndRecord(
    plan: Plan,
    changes: StorageChanges,
    totals: Pick<OperationProgress, 'action' | 'total' | 'totalBytes'>,
    context: TaskContext<OperationProgress>
  ): Promise<OperationResult> {
    const { device, access, errorLog, history } = this.services;
    const account = new Account(plan, changes);
    const { tried, result } = account;
    const speedometer = new Speedometer();
    const progress = (): OperationProgress => ({
      ...tried,
      ...totals,
      secondsLeft: speedometer.secondsFor(totals.totalBytes - tried.doneBytes, account.workedBytes),
    });
    context.report(progress, true);
    const entry = await history.begin(plan, account);
    try {
      const job: Job = {
        plan,
        changes,
        id: device.newId(),
        throwIfStopped: context.throwIfStopped,
        placed: result.placed,
        expirySeconds: entry.expirySeconds,
        onBytes(file, bytes) {
          account.noteBytes(file, bytes);
          context.report(progress);
        },
      };
      await carryOut(this.services, job, account, context, () => {
        context.report(progress);
        return entry.checkpoint();
      });
    } catch (error) {
      result.stoppedBy = errorLog.reasonCodeOf(await access.explain(error));
    }
    await entry.finish();
    return result;
  }
}
