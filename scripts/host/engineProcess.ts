import { spawn } from 'node:child_process';

import { DeviceError, errorCodeOf } from '@/services/platform/device/errors';

import { programPath } from '../lib/programs';
import { buildEngine } from './buildEngine';
import { decode, encode, splitFrames, type WireValue } from './wire';

export interface EngineProcess {
  pid: number | undefined;
  call(method: string, args: WireValue[]): Promise<unknown>;
  close(): void;
}

export interface JvmOptions {
  javaFlags?: string[];
  /** Runs the engine as this user. Tests use it to meet real refusals when run as root. */
  uid?: number;
  classPath?: string;
}

type Settle = (errorCode: string | null, result: unknown) => void;

export function startEngineProcess(options: JvmOptions = {}): EngineProcess {
  const { javaFlags = [], uid, classPath = buildEngine() } = options;
  const jvm = spawn(
    programPath('java'),
    // The JVM's own warnings go to stdout unless told otherwise, and stdout carries the replies.
    [
      '-Xlog:disable',
      '-XX:+UseSerialGC',
      ...javaFlags,
      '-cp',
      classPath,
      'app.storagecleaner.host.HostKt',
    ],
    // The JVM decodes file names by the locale; Android always uses UTF-8.
    { stdio: ['pipe', 'pipe', 'inherit'], env: { ...process.env, LC_ALL: 'C.UTF-8' }, uid }
  );
  const waiting = new Map<number, Settle>();
  let callCount = 0;
  let stopped = false;

  function stop(): void {
    stopped = true;
    for (const settle of waiting.values()) settle('IO', 'The engine stopped.');
    waiting.clear();
  }

  jvm.on('close', stop).on('error', stop);
  jvm.stdin.on('error', stop);
  jvm.stdout.on(
    'data',
    splitFrames(frame => {
      const [call, errorCode, result] = decode(frame) as [number, string | null, unknown];
      waiting.get(call)?.(errorCode, result);
      waiting.delete(call);
    })
  );

  return {
    pid: jvm.pid,
    call: (method, args) =>
      new Promise((resolve, reject) => {
        const call = callCount++;
        waiting.set(call, (code, result) =>
          code === null
            ? resolve(result)
            : reject(new DeviceError(errorCodeOf({ code }), String(result)))
        );
        if (stopped) return stop();
        // Calls that are made together share one write.
        jvm.stdin.cork();
        process.nextTick(() => jvm.stdin.uncork());
        jvm.stdin.write(encode([call, method, ...args]));
      }),
    close: () => void jvm.stdin.end(),
  };
}
