import { execFileSync } from 'node:child_process';

import { cachedBuild, filesUnder, PROJECT_ROOT, projectPath } from './project';

const APP_SOURCES = [
  'app',
  'assets',
  'components',
  'hooks',
  'locales',
  'services',
  'simulator',
  'theme',
  'types',
  'modules/storage-bridge/src',
  'app.json',
  'package.json',
];

/** Runs Expo's CLI with no network and no telemetry. */
export function runExpo(args: string[], cwd = PROJECT_ROOT): void {
  execFileSync(process.execPath, [projectPath('node_modules/expo/bin/cli'), ...args], {
    cwd,
    stdio: ['ignore', 2, 2],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CI: '1',
    },
  });
}

/** The folder of the exported app. An Android export has source maps, which say what it holds. */
export function exportApp(platform: 'web' | 'android'): string {
  const extras = platform === 'android' ? ['--source-maps'] : [];
  // Hermes's compiler ships for x64 Linux only.
  if (platform === 'android' && process.platform === 'linux' && process.arch !== 'x64') {
    extras.push('--no-bytecode');
  }
  return cachedBuild(platform, filesUnder(...APP_SOURCES), out =>
    runExpo(['export', '--platform', platform, '--output-dir', out, ...extras])
  );
}
