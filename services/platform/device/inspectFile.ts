import { DeviceError } from './errors';
import type { Device, FileFacts } from './gateway';

/** Throws unless an ordinary file is there. */
export async function inspectFile({ engine }: Device, path: string): Promise<FileFacts> {
  const [outcome] = await engine.inspectFiles([path]);
  if ('error' in outcome) throw new DeviceError(outcome.error);
  return outcome;
}
