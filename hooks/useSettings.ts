import type { TFunction } from 'i18next';
import { useStore } from 'zustand';

import { useWords } from '@/hooks/useWords';
import { COULD_NOT_SAVE } from '@/services/platform/records/recordStore';
import type { Settings } from '@/services/platform/records/schemas';

import { services } from './appServices';

export interface SettingsControls extends Settings {
  /** Applies at once. */
  update(change: Partial<Settings>): void;
}

async function update(t: TFunction, change: Partial<Settings>): Promise<void> {
  if (await services.preferences.update(change)) return;
  services.notices.dismiss(COULD_NOT_SAVE);
  services.notices.post(t('settings.unsaved'));
}

export function useSettings(): SettingsControls {
  const t = useWords();
  return { ...useStore(services.preferences.state), update: change => update(t, change) };
}
