import fs from 'node:fs';
import path from 'node:path';

import { runCommand } from './lib/command';
import { kotlinPath, runKotlinc } from './lib/kotlin';
import { filesUnder, projectPath } from './lib/project';

// Type-checks the module's definition against expo-modules-core's own Kotlin. Without Android's SDK
// the compile as a whole fails, so only the errors in our files that do not import Android count.

const EXPO_SOURCES = ['main/java', 'withoutCompose'].map(folder =>
  projectPath('node_modules/expo-modules-core/android/src', folder)
);
const JARS = ['kotlinx-coroutines-core-jvm', 'kotlin-reflect'].map(name =>
  kotlinPath(`lib/${name}.jar`)
);
const WORK_FOLDER = projectPath('.cache/moduleCheck');
/** Compiled beside the module. A compiler that gave up early would report no error of ours either. */
const WRONG_MODULE = `
import expo.modules.kotlin.modules.*
class WrongModule : Module() {
  override fun definition() = ModuleDefinition { Name(42) }
}`;

runCommand(() => {
  const ours = filesUnder('modules/storage-bridge').filter(file => file.endsWith('.kt'));
  const checked = ours.filter(file => !/^import android/m.test(fs.readFileSync(file, 'utf8')));
  const wrong = path.join(WORK_FOLDER, 'WrongModule.kt');
  fs.mkdirSync(WORK_FOLDER, { recursive: true });
  fs.writeFileSync(wrong, WRONG_MODULE);

  const options = ['-cp', JARS.join(path.delimiter), '-d', WORK_FOLDER];
  const lines = runKotlinc([...ours, wrong, ...EXPO_SOURCES, ...options]).messages.split('\n');
  const errorsIn = (file: string): string[] =>
    lines.filter(
      line => line.includes(`${path.relative(projectPath(), file)}:`) && line.includes(' error: ')
    );

  if (!errorsIn(wrong).some(line => line.includes('type mismatch')))
    throw new Error(`The compiler missed a wrong call. It said: ${lines.slice(0, 3).join(' ')}`);
  const errors = checked.flatMap(errorsIn);
  errors.forEach(line => console.error(line));
  if (errors.length > 0) throw new Error('The module does not type-check.');
  console.log(
    `${checked.length} of the module's ${ours.length} Kotlin files type-check. The rest import Android.`
  );
});
