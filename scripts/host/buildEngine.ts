import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { programPath } from '../lib/programs';
import { cachedBuild, filesUnder, projectPath } from '../lib/project';

const COMPILER = projectPath('node_modules/kotlin-compiler');

/** Compiles the engine and its host against the Java 8 API, and returns the class path. */
export function buildEngine(): string {
  const sources = filesUnder('modules/storage-bridge/engine', 'scripts').filter(file =>
    file.endsWith('.kt')
  );
  const classes = cachedBuild('engine', [...sources, path.join(COMPILER, 'build.txt')], out => {
    console.error('Compiling the engine (once)...');
    execFileSync(
      path.join(COMPILER, 'bin/kotlinc'),
      [...sources, '-Xjdk-release=1.8', '-Werror', '-d', out],
      { stdio: ['ignore', 2, 2], env: { ...process.env, JAVACMD: programPath('java') } }
    );
  });
  return [classes, path.join(COMPILER, 'lib/kotlin-stdlib.jar')].join(path.delimiter);
}
