import { useStore } from 'zustand';

import type { Settings } from '@/services/platform/records/schemas';

import { services } from './appServices';

export interface SettingsControls extends Settings {
  /** Applies at once. */
  update(change: Partial<Settings>): void;
}

async function update(change: Partial<Settings>): Promise<void> {
  if (await services.preferences.update(change)) return;
  services.notices.dismiss('couldNotSave');
  services.notices.post('settingUnsaved');
}

export function useSettings(): SettingsControls {
  return { ...useStore(services.preferences.state), update };
}
