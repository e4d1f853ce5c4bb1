import path from 'node:path';

import { kotlinPath, runKotlinc } from '../lib/kotlin';
import { cachedBuild, filesUnder } from '../lib/project';

/** Compiles the engine and its host against the Java 8 API, and returns the class path. */
export function buildEngine(): string {
  const sources = filesUnder('modules/storage-bridge/engine', 'scripts').filter(file =>
    file.endsWith('.kt')
  );
  const classes = cachedBuild('engine', [...sources, kotlinPath('build.txt')], out => {
    console.error('Compiling the engine (once)...');
    const { isCompiled, messages } = runKotlinc([
      ...sources,
      '-Xjdk-release=1.8',
      '-Werror',
      '-d',
      out,
    ]);
    if (!isCompiled) throw new Error(`The engine did not compile. ${messages}`);
  });
  return [classes, kotlinPath('lib/kotlin-stdlib.jar')].join(path.delimiter);
}
