import { buildEngine } from './host/buildEngine';
import { runCommand } from './lib/command';
import { exportApp } from './lib/expoCli';
import { installPrograms } from './lib/programs';

// Builds once what the tests share, so that their workers do not race to build it.
runCommand(() => {
  installPrograms('java', 'chromium', 'jdupes', 'bindfs');
  buildEngine();
  exportApp('web');
});
