import { createStore } from 'zustand/vanilla';

import type { Device } from '@/services/platform/device/gateway';
import { AccessRemovedError } from '@/services/platform/errors/reasons';
import type { RecordStore } from '@/services/platform/records/recordStore';
import { accessSchema } from '@/services/platform/records/schemas';

export type AccessStatus =
  | 'granted'
  | 'notAsked'
  | 'denied'
  /** "Don't ask again": only the app's settings page can grant it now. */
  | 'blocked'
  /** No settings page would open, so the user needs written steps. */
  | 'manual'
  | 'removed';

export interface AccessState {
  status: AccessStatus;
  /** The user went past the gate without access. */
  isLimited: boolean;
}

const KEY = 'access';

export class Access {
  readonly state = createStore<AccessState>(() => ({ status: 'notAsked', isLimited: false }));
  /** Stored, because Android usually kills the process when it takes access away. */
  private hadAccess = false;

  constructor(
    private readonly device: Device,
    private readonly records: RecordStore
  ) {}

  async load(): Promise<void> {
    const [stored] = await this.records.read([KEY], accessSchema);
    this.hadAccess = stored?.hadAccess ?? false;
    await this.recheck();
  }

  async recheck(): Promise<boolean> {
    const hasAccess = await this.device.hasAccess();
    const isKnownGranted = this.state.getState().status === 'granted';
    // Every job checks, and a needless update would draw every screen again.
    if (hasAccess && !isKnownGranted) this.state.setState({ status: 'granted' });
    if (!hasAccess && this.hadAccess) this.state.setState({ status: 'removed', isLimited: false });
    if (hasAccess !== this.hadAccess) {
      this.hadAccess = hasAccess;
      await this.records.write(KEY, { hadAccess: hasAccess });
    }
    return hasAccess;
  }

  async require(): Promise<void> {
    if (!(await this.recheck())) throw new AccessRemovedError();
  }

  /** The error to report for a failure: lost access if that is what happened. */
  async explain(error: unknown): Promise<unknown> {
    const hasAccess = await this.recheck().catch(() => true);
    return hasAccess ? error : new AccessRemovedError();
  }

  async request(): Promise<void> {
    const status = await this.ask();
    if (!(await this.recheck())) this.state.setState({ status });
  }

  /** Resolves to whether a settings page opened. */
  async openSettings(): Promise<boolean> {
    const isOpened = await this.device.openAccessSettings();
    await this.recheck();
    return isOpened;
  }

  continueLimited(): void {
    this.state.setState({ isLimited: true });
  }

  /** Resolves to the status that holds if access is still missing afterwards. */
  private async ask(): Promise<AccessStatus> {
    if (this.state.getState().status === 'blocked') {
      return (await this.device.openAccessSettings()) ? 'blocked' : 'manual';
    }
    const outcome = await this.device.requestAccess();
    return ({ asked: 'denied', blocked: 'blocked', unavailable: 'manual' } as const)[outcome];
  }
}
