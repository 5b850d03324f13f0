const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

// expo-sqlite keeps its databases in Documents/SQLite, and no Expo module can set this flag.
const EXCLUDE_STORES = `    var stores = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: stores, withIntermediateDirectories: true)
    try? stores.setResourceValues(notBackedUp)

`;

/** The stores hold signatures, and a queue that was restored to a second phone would be sent from both. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate has no didFinishLaunchingWithOptions to add to.');
    if (!contents.includes(EXCLUDE_STORES))
      project.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE_STORES}`);
    return project;
  });
