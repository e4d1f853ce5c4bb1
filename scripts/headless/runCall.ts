import { en } from '@/locales/en';
import { reasonCodeOf } from '@/services/platform/errors/reasons';
import type { ShredJob } from '@/services/platform/records/schemas';
import { unattendedSystem } from '@/simulator/unattended';

import { startEngineProcess, type EngineProcess } from '../host/engineProcess';
import { createHostDevice, launchOn } from '../host/hostDevice';
import { stateInFolder } from '../host/hostState';
import type { Call, ShredCall } from './parseCall';
import { elapsedSince, REPORTS } from './reports';

export async function shredFile(call: ShredCall, engine: EngineProcess): Promise<ShredJob> {
  const system = unattendedSystem({ pickFile: async () => ({ path: call.file }) });
  const { shredder, protectedFolders } = await launchOn(
    createHostDevice(call.root, engine, system)
  );
  for (const folder of call.protectedFolders) await protectedFolders.protect(folder);
  const target = await shredder.choose();
  if (!target) throw new Error('No file was chosen.');
  return shredder.shred({ target, passes: call.passes, typed: call.confirm });
}

async function runWith(engine: EngineProcess, call: Call): Promise<object> {
  if (call.command === 'shred') {
    const job = await shredFile(call, engine);
    const error = job.error && en.reasons[job.error];
    if (job.status !== 'done') {
      console.error(error);
      process.exitCode = 1;
    }
    return { ...job, error, originalPath: job.fileName };
  }
  const runsMs: number[] = [];
  let report = {};
  while (runsMs.length < call.runs) {
    const state = call.stateFolder ? stateInFolder(call.stateFolder, call.root) : undefined;
    const app = await launchOn(
      createHostDevice([call.root].concat(call.card ?? []), engine, undefined, state),
      call.settings
    );
    for (const folder of call.protectedFolders) await app.protectedFolders.protect(folder);
    await app.duplicates.setKeepRule(call.keepRule);
    const start = performance.now();
    report = await REPORTS[call.command](app, call.query);
    runsMs.push(elapsedSince(start));
    await app.shown.settled();
    if (state)
      app.notices.state.getState().notices.forEach(({ id }) => console.error(en.notices[id]));
  }
  // An operation times itself, from Confirm on.
  return 'runsMs' in report ? report : { ...report, runsMs };
}

export async function runCall(call: Call): Promise<object> {
  // A short-lived JVM ends before its optimising compiler pays off, except for SHA-256.
  const javaFlags = call.command === 'duplicates' ? [] : ['-XX:TieredStopAtLevel=1'];
  const engine = startEngineProcess({ javaFlags });
  try {
    return await runWith(engine, call);
  } catch (error) {
    throw new Error(`${call.command} failed: ${en.reasons[reasonCodeOf(error)]}.`);
  } finally {
    engine.close();
  }
}
