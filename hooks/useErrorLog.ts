import { useEffect } from 'react';
import { useStore } from 'zustand';

import { reportOf } from '@/services/platform/errors/errorLog';

import { services } from './appServices';
import { closeSheet } from './useReview';

export interface ErrorReport {
  text: string;
  errorCount: number;
  share(): void;
  clear(): void;
}

export function useErrorReport(): ErrorReport {
  const { device, errorLog } = services;
  const errors = useStore(errorLog.entries.state, ({ items }) => items);
  const text = reportOf(device.versions, errors);
  return {
    text,
    errorCount: errors.length,
    share: () => void device.shareText(text).catch(error => errorLog.record(error)),
    clear: () => void errorLog.clear(),
  };
}

/** For an error that took the screens down. */
export function useCrash(error: unknown): void {
  useEffect(() => {
    void services.errorLog.record(error);
    // The sheet may be what failed, and "Try again" would open it at once.
    closeSheet();
  }, [error]);
}
