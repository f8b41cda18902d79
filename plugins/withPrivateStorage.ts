import { CodeGenerator, withAppDelegate, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

// The default of 6 MB holds about 1,800 projects, and an import needs room for two ledgers at once.
const DATABASE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' } as const;

const EXCLUDE_FROM_BACKUP = `    if var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      folder.appendPathComponent("paidmark", isDirectory: true)
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder.setResourceValues(values)
    }`;

/** Gives the ledger room on Android, and keeps photos and the safety copy out of iCloud. */
const withPrivateStorage: ConfigPlugin = (config) => {
  const withRoom = withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((item) => item.type !== 'property' || item.key !== DATABASE_SIZE.key),
      DATABASE_SIZE,
    ];
    return mod;
  });
  return withAppDelegate(withRoom, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      tag: 'paidmark-private-folder',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
};

export default withPrivateStorage;
