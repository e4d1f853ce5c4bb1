import { DeviceError, errorCodeOf } from '@/services/platform/device/errors';

import { forwardingDisk, type Disk } from '../disk';

export const HOST_BINDING = 'callDesktopHost';

/** An error's code would not survive the trip into the page, so it travels as a value. */
export type HostReply = { value: unknown } | { errorCode: string };

type HostBinding = (method: keyof Disk, args: unknown[]) => Promise<HostReply>;

/** The real folder that `npm run preview` bound into this page, if it did. */
export function boundHostDisk(): Disk | null {
  const callHost = Reflect.get(window, HOST_BINDING) as HostBinding | undefined;
  if (!callHost) return null;
  return forwardingDisk(async (method, args) => {
    const reply = await callHost(method, args);
    if ('errorCode' in reply) throw new DeviceError(errorCodeOf({ code: reply.errorCode }));
    return reply.value;
  });
}
