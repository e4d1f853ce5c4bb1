import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Settings } from '@/services/records/schemas';

import { services } from './appServices';

export interface SettingsControls extends Settings {
  /** Applies at once. */
  update(change: Partial<Settings>): void;
  /** The last change will not survive a restart. */
  isUnsaved: boolean;
}

export function useSettings(): SettingsControls {
  const { mutate, data: isSaved } = useMutation({
    mutationFn: (saving: Promise<boolean>) => saving,
  });
  return {
    ...useStore(services.preferences.state),
    update: change => mutate(services.preferences.update(change)),
    isUnsaved: isSaved === false,
  };
}
