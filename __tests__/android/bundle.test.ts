import fs from 'node:fs';
import path from 'node:path';

import { exportApp } from '@/scripts/lib/expoCli';

test('the Android bundle holds no stand-in, sample phone or host code', () => {
  const folder = path.join(exportApp('android'), '_expo/static/js/android');
  const map = fs.readdirSync(folder).find(name => name.endsWith('.map'));
  const { sources } = JSON.parse(fs.readFileSync(path.join(folder, map), 'utf8'));
  const own = sources.filter(source => !source.includes('node_modules'));
  expect(own).toEqual(
    expect.arrayContaining([
      '/services/platform/device/connect.ts',
      '/modules/storage-bridge/src/index.ts',
    ])
  );
  expect(own.filter(source => /simulator|browser|scripts|__tests__|\.web\./.test(source))).toEqual(
    []
  );
}, 900_000);
