import { useStore } from 'zustand';

import { COULD_NOT_SAVE } from '@/services/platform/records/recordStore';
import type { Settings } from '@/services/platform/records/schemas';

import { services } from './appServices';

export interface SettingsControls extends Settings {
  /** Applies at once. */
  update(change: Partial<Settings>): void;
}

async function update(change: Partial<Settings>): Promise<void> {
  if (await services.preferences.update(change)) return;
  services.notices.dismiss(COULD_NOT_SAVE);
  services.notices.post('That setting could not be saved, so it lasts only until the app closes.');
}

export function useSettings(): SettingsControls {
  return { ...useStore(services.preferences.state), update };
}
