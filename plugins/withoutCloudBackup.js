const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `    var documentsUrl = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/** Keeps attachments out of iCloud and computer backups. expo-file-system has no option for it. */
module.exports = function withoutCloudBackup(config) {
  return withAppDelegate(config, (delegateConfig) => {
    const { contents } = CodeGenerator.mergeContents({
      tag: 'without-cloud-backup',
      src: delegateConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '//',
    });
    return { ...delegateConfig, modResults: { ...delegateConfig.modResults, contents } };
  });
};
