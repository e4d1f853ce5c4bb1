import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

/** Gradle reads the environment at build time, so no secret is ever written to a file. */
const SIGNING = `
if (System.getenv('RELEASE_KEYSTORE')) {
    android {
        signingConfigs {
            owner {
                storeFile file(System.getenv('RELEASE_KEYSTORE'))
                storePassword System.getenv('RELEASE_KEYSTORE_PASSWORD')
                keyAlias System.getenv('RELEASE_KEY_ALIAS')
                keyPassword System.getenv('RELEASE_KEY_PASSWORD')
            }
        }
        buildTypes.release.signingConfig = signingConfigs.owner
    }
}
`;

const withReleaseSigning: ConfigPlugin = config =>
  withAppBuildGradle(config, mod => {
    if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += SIGNING;
    return mod;
  });

export default withReleaseSigning;
