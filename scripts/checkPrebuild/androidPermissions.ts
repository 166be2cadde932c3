import { XMLParser } from 'fast-xml-parser';

const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];

interface PermissionElement {
  'android:name': string;
  'tools:node'?: string;
}

const manifestParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tagName) => PERMISSION_TAGS.includes(tagName),
});

function parsePermissionElements(manifestXml: string): PermissionElement[] {
  const { manifest } = manifestParser.parse(manifestXml);
  return PERMISSION_TAGS.flatMap((tagName) => manifest[tagName] ?? []);
}

function isRemoval(element: PermissionElement): boolean {
  return element['tools:node'] === 'remove';
}

/** Returns the permissions that remain after Android's manifest merger, sorted by name. */
export function listMergedPermissions(appManifest: string, libraryManifests: string[]): string[] {
  const appElements = parsePermissionElements(appManifest);
  const removedNames = appElements.filter(isRemoval).map((element) => element['android:name']);
  const names = [...appElements, ...libraryManifests.flatMap(parsePermissionElements)]
    .filter((element) => !isRemoval(element))
    .map((element) => element['android:name'])
    .filter((name) => !removedNames.includes(name));
  return [...new Set(names)].sort();
}
