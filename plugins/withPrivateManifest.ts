import fs from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const READ_WRITE = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
/** Added by Expo's template or by a library. Development builds keep them, to reach Metro. */
const NOT_IN_A_RELEASE = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const permission = (name: string): string => `android.permission.${name}`;

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${NOT_IN_A_RELEASE.map(name => `  <uses-permission android:name="${permission(name)}" tools:node="remove" />`).join('\n')}
</manifest>
`;

const EXCLUDE_ALL = BACKUP_DOMAINS.map(
  domain => `    <exclude domain="${domain}" path="." />`
).join('\n');

/** From Android 12, `allowBackup` no longer stops a transfer to a new phone. */
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

const withMainManifest: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    const { manifest } = mod.modResults;
    const names = READ_WRITE.map(permission);
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
      // From Android 11 the all-files setting takes their place.
      ...names.map(name => ({
        $: {
          'android:name': name,
          'android:maxSdkVersion': '29',
          'tools:replace': 'android:maxSdkVersion',
        },
      })),
    ];
    // The template asks to see the phone's browsers, and the app opens no link.
    manifest.queries = [];
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:requestLegacyExternalStorage': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

const withExtraFiles: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    mod => {
      const files = {
        'release/AndroidManifest.xml': RELEASE_MANIFEST,
        'main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES,
      };
      for (const [name, text] of Object.entries(files)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
        fs.mkdirSync(path.dirname(file), { recursive: true });
        fs.writeFileSync(file, text);
      }
      return mod;
    },
  ]);

/** A release asks for storage and nothing else, and none of its data is ever backed up. */
const withPrivateManifest: ConfigPlugin = config =>
  withPlugins(config, [withMainManifest, withExtraFiles]);

export default withPrivateManifest;
