import { useMutation } from '@tanstack/react-query';

import { services } from './appServices';

const OPENERS = {
  access: () => services.access.openSettings(),
  apps: () => services.device.openAppsBySize(),
  storage: () => services.device.openStorageSettings(),
};

/** A page of Android's Settings. Some phones lack each. */
export function useSystemPage(page: keyof typeof OPENERS): { open(): void; isMissing: boolean } {
  const { mutate, data: isOpened } = useMutation({ mutationFn: OPENERS[page] });
  return { open: () => mutate(), isMissing: isOpened === false };
}
