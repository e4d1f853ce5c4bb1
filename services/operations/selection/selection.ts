import type { StoreApi } from 'zustand/vanilla';

import type { PlannedFile, Plan } from '@/services/operations/plan/plan';
import type { Device } from '@/services/platform/device/gateway';
import { runToEnd, type Steps } from '@/services/platform/steps/steps';
import type { Matches } from '@/services/storage/query/matches';

/** A file, or a folder. */
export type Item = PlannedFile | { path: string };

/** `mixed`: only some of what a row stands for is ticked. */
export type Tick = boolean | 'mixed';

export const isFile = (item: Item): item is PlannedFile => 'modifiedAt' in item;

/** What is ticked in a list or a tool. Its own screen and the Review sheet read and write the same one. */
export interface Selection {
  /** It has a new value whenever the ticks may have changed. */
  readonly state: Pick<StoreApi<object>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Resolves once every tap so far has taken effect. */
  settled(): Promise<void>;
  tickOf(item: Item): Tick;
  /** A folder takes along all that is in it, or those of its files that are `among` these. */
  set(items: Item[], isTicked: boolean, among?: PlannedFile[]): void;
  /** To delete what is ticked. */
  plan(): Steps<Plan>;
  /** The ticked files in their index. Only a list's have that, and only those can go to the trash. */
  files?(): Steps<Matches | null>;
  /** Just before what is ticked is carried out. */
  confirmed?(action: Plan['action']): void;
}

/** Works something out from what is ticked when this resolves. Taps made meanwhile count too. */
export async function onceStill<Result>(
  selection: Selection,
  device: Pick<Device, 'pause'>,
  derive: () => Steps<Result>
): Promise<{ result: Result; state: object }> {
  for (;;) {
    await selection.settled();
    const state = selection.state.getState();
    const result = await runToEnd(derive(), device);
    await selection.settled();
    if (state === selection.state.getState()) return { result, state };
  }
}
