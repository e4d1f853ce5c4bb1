import type { Page } from 'playwright-core';

import { errorCodeOf } from '@/services/platform/device/errors';
import { HOST_BINDING, type HostReply } from '@/simulator/browser/hostBinding';
import { callDisk, type Disk } from '@/simulator/disk';

/** Gives the app in this page the disk. No socket is involved, and no other origin is served. */
export async function bindHost(page: Page, origin: string, disk: Disk): Promise<void> {
  await page.exposeBinding(
    HOST_BINDING,
    async ({ frame }, method: keyof Disk, args: unknown[]): Promise<HostReply> => {
      if (new URL(frame.url()).origin !== origin) return { errorCode: 'DENIED' };
      try {
        return { value: await callDisk(disk, method, args) };
      } catch (error) {
        return { errorCode: errorCodeOf(error) };
      }
    }
  );
}
