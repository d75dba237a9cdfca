// Android knows a file only by the type that the other app claims, and most call a backup an octet stream.
const ANDROID_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.oasis.opendocument.spreadsheet',
  'application/ofx',
  'application/x-ofx',
  'application/vnd.intu.qfx',
  'application/x-qfx',
  'application/qif',
  'application/x-qif',
  'application/vnd.sqlite3',
  'application/x-sqlite3',
  'application/octet-stream',
];

const IOS_TYPES = [
  'public.comma-separated-values-text',
  'public.tab-separated-values-text',
  'public.plain-text',
  'com.microsoft.excel.xls',
  'org.openxmlformats.spreadsheetml.sheet',
  'org.oasis-open.opendocument.spreadsheet',
];

/** iOS has no type of its own for these. */
const IOS_EXTENSIONS = { backup: ['db'], statement: ['ofx', 'qfx', 'qif'] };

/** Lists the app under "Open with" for statements and backups. */
module.exports = (config) => {
  const imported = Object.entries(IOS_EXTENSIONS).map(([kind, extensions]) => ({
    UTTypeIdentifier: `${config.ios.bundleIdentifier}.${kind}`,
    UTTypeConformsTo: ['public.data'],
    UTTypeTagSpecification: { 'public.filename-extension': extensions },
  }));
  const infoPlist = {
    ...config.ios.infoPlist,
    // iOS then hands over a copy, so the original is never touched.
    LSSupportsOpeningDocumentsInPlace: false,
    UTImportedTypeDeclarations: imported,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Statement or backup',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [...IOS_TYPES, ...imported.map((type) => type.UTTypeIdentifier)],
      },
    ],
  };
  const intentFilters = [
    ...(config.android.intentFilters ?? []),
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: ANDROID_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ];
  return { ...config, ios: { ...config.ios, infoPlist }, android: { ...config.android, intentFilters } };
};
