import type { ExpoConfig } from 'expo/config';

type IntentFilters = NonNullable<NonNullable<ExpoConfig['android']>['intentFilters']>;

const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';
const GPX_MIME_TYPES = ['application/gpx+xml', 'application/gpx'];
const MAX_PATH_DOT_COUNT = 6;

export const GPX_INFO_PLIST = {
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
      UTTypeDescription: 'GPX',
      UTTypeConformsTo: ['public.xml'],
      UTTypeTagSpecification: {
        'public.filename-extension': ['gpx'],
        'public.mime-type': GPX_MIME_TYPES,
      },
    },
  ],
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'GPX',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [GPX_TYPE_IDENTIFIER],
    },
  ],
  // iOS then hands over a copy, so the app never holds the user's original.
  LSSupportsOpeningDocumentsInPlace: false,
};

// Android's `pathPattern` does not backtrack, so each count of dots needs its own pattern. The
// manifest compiler removes one level of backslashes.
const GPX_PATH_PATTERNS = Array.from(
  { length: MAX_PATH_DOT_COUNT },
  (_, index) => `${String.raw`.*\\.`.repeat(index + 1)}gpx`,
);

export const GPX_INTENT_FILTERS: IntentFilters = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: GPX_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
  },
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: [
      { scheme: 'content', host: '*', mimeType: '*/*' },
      ...GPX_PATH_PATTERNS.map((pathPattern) => ({ pathPattern })),
    ],
  },
];
