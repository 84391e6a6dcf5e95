import path from 'node:path';

import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [{ $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } }],
  },
};

/** Removes INTERNET from release builds. `blockedPermissions` would also cut debug builds off from Metro. */
const withoutReleaseInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const manifestPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/release/AndroidManifest.xml',
      );
      await XML.writeXMLAsync({ path: manifestPath, xml: RELEASE_MANIFEST });
      return modConfig;
    },
  ]);

export default withoutReleaseInternet;
