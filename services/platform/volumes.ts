import { createStore } from 'zustand/vanilla';

import type { Device } from '@/services/platform/device/gateway';
import { relativeTo } from '@/services/platform/device/paths';
import { Refusal, VolumeRemovedError } from '@/services/platform/errors/reasons';
import type { Capacity, Volume } from '@/types/storage';

import type { Notices } from './notices';

export interface MountedVolume extends Volume {
  capacity: Capacity;
}

export interface VolumesState {
  /** The primary volume first. Never empty after launch. */
  mounted: MountedVolume[];
  selectedId: string;
}

export function volumeHolding<V extends Volume>(volumes: V[], path: string): V | undefined {
  return volumes.find(({ root }) => relativeTo(root, path) !== null);
}

export class Volumes {
  readonly state = createStore<VolumesState>(() => ({ mounted: [], selectedId: '' }));
  private readonly seenByRoot = new Map<string, Volume>();

  constructor(
    private readonly device: Device,
    private readonly notices: Notices
  ) {}

  get mounted(): MountedVolume[] {
    return this.state.getState().mounted;
  }

  /** Also true on a card that has been pulled since. */
  wasOnAVolume(path: string): boolean {
    return volumeHolding([...this.seenByRoot.values()], path) !== undefined;
  }

  /** Throws if one of the paths is on a card that has been pulled, where it would merely look gone. */
  async requireMounted(paths: string[]): Promise<void> {
    const seen = [...this.seenByRoot.values()];
    for (const volume of new Set(paths.map(path => volumeHolding(seen, path)))) {
      if (volume && !volume.isPrimary)
        await this.require(volume).catch(() => Promise.reject(new Refusal('VOLUME_REMOVED')));
    }
  }

  select(selectedId: string): void {
    this.state.setState({ selectedId });
  }

  /** Reads which volumes are there, and their used and free space. */
  async refresh(): Promise<void> {
    const measured = await Promise.all((await this.device.listVolumes()).map(v => this.measure(v)));
    const mounted = measured.filter(volume => volume !== null);
    if (mounted.length === 0) throw new Refusal('NO_STORAGE');
    for (const volume of mounted) {
      this.seenByRoot.set(volume.root, volume);
      this.notices.dismiss('volumeRemoved', volume.label);
    }
    const { selectedId } = this.state.getState();
    const selected = mounted.find(({ id }) => id === selectedId);
    const gone = !selected && this.mounted.find(({ id }) => id === selectedId);
    if (gone) this.notices.post('volumeRemoved', gone.label);
    this.state.setState({ mounted, selectedId: (selected ?? mounted[0]).id });
  }

  /** The volume with fresh figures. A pulled card lists as empty, so scans end with this. */
  async require(volume: Volume): Promise<MountedVolume> {
    await this.refresh();
    const found = this.mounted.find(({ id }) => id === volume.id);
    if (found) return found;
    this.notices.post('volumeRemoved', volume.label);
    throw new VolumeRemovedError(volume.label);
  }

  private async measure(volume: Volume): Promise<MountedVolume | null> {
    try {
      return { ...volume, capacity: await this.device.capacityOf(volume) };
    } catch (error) {
      // A card that is being pulled is still listed for a moment.
      if (volume.isPrimary) throw error;
      return null;
    }
  }
}
