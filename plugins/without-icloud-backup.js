const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The mark is lost when a folder is made anew, so Apple advises setting it again and again.
const swiftFor = (folders) => `    for name in ${JSON.stringify(folders)} {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/** At each launch, keeps these folders of the document folder out of the phone's own backup. */
module.exports = (config, { folders }) =>
  withAppDelegate(config, (delegate) => {
    // It throws if the anchor is missing, so a new template cannot drop this silently.
    delegate.modResults.contents = CodeGenerator.mergeContents({
      src: delegate.modResults.contents,
      newSrc: swiftFor(folders),
      tag: 'without-icloud-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return delegate;
  });
