import { spawnSync } from 'node:child_process';

import { programPath } from './programs';
import { projectPath } from './project';

/** A file of the Kotlin compiler's package. */
export function kotlinPath(relative: string): string {
  return projectPath('node_modules/kotlin-compiler', relative);
}

export function runKotlinc(args: string[]): { isCompiled: boolean; messages: string } {
  const { status, stderr } = spawnSync(kotlinPath('bin/kotlinc'), args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: { ...process.env, JAVACMD: programPath('java') },
  });
  return { isCompiled: status === 0, messages: stderr };
}
