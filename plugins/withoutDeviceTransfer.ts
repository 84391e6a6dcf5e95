import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const EXCLUSIONS = {
  exclude: ['root', 'file', 'database', 'sharedpref'].map((domain) => ({ $: { domain, path: '.' } })),
};
const RULES = { 'data-extraction-rules': { 'cloud-backup': [EXCLUSIONS], 'device-transfer': [EXCLUSIONS] } };

/** From Android 12 on, `allowBackup: false` no longer stops the copy to a new phone; these rules do. */
const withoutDeviceTransfer: ConfigPlugin = (config) => {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const rulesPath = path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml');
      await XML.writeXMLAsync({ path: rulesPath, xml: RULES });
      return modConfig;
    },
  ]);
};

export default withoutDeviceTransfer;
