import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** `Documents/SQLite` is expo-sqlite's default directory. The flag covers all files in it. */
const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not set isExcludedFromBackup on the database directory: %@", error.localizedDescription)
    }`;

/** Excludes the database from iCloud Backup at each launch. Prebuild fails if the anchor line is missing. */
const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'exclude-database-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withoutICloudBackup;
