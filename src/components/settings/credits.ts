/** Licences prescribe the wording of several credits, so no credit is translated. */
export interface Credit {
  source: string;
  licence: string;
  url: string;
}

const OPEN_STREET_MAP: Credit = {
  source: '© OpenStreetMap contributors',
  licence: 'Open Database License (ODbL) 1.0',
  url: 'https://www.openstreetmap.org/copyright',
};

const NATURAL_EARTH: Credit = {
  source: 'Natural Earth',
  licence: 'Public domain',
  url: 'https://www.naturalearthdata.com',
};

export const CATALOG_CREDITS: readonly Credit[] = [
  {
    source: 'The Database of British and Irish Hills v18.6',
    licence: 'CC BY 4.0; names shortened, heights rounded',
    url: 'https://www.hill-bagging.co.uk/dobih',
  },
  {
    source: 'Contains Ordnance Survey data © Crown copyright and database right 2025',
    licence: 'Open Government Licence v3.0',
    url: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  },
  OPEN_STREET_MAP,
  {
    source: 'USGS Geographic Names Information System',
    licence: 'Public domain',
    url: 'https://www.usgs.gov/tools/geographic-names-information-system-gnis',
  },
  {
    source: 'Geospatial Information Authority of Japan',
    licence: 'GSI Website Terms of Use',
    url: 'https://www.gsi.go.jp/ENGLISH/page_e30286.html',
  },
  { source: 'Wikidata', licence: 'CC0', url: 'https://www.wikidata.org' },
  {
    source: 'Wikipedia: article titles, and the UIAA and Hundred Famous Mountains tables',
    licence: 'CC BY-SA',
    url: 'https://www.wikipedia.org',
  },
  {
    source: 'Snethlage et al. 2022, GMBA Mountain Inventory v2',
    licence: 'CC BY 4.0',
    url: 'https://www.earthenv.org/mountains',
  },
  { source: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  NATURAL_EARTH,
];

/** The remaining sources, and the licence of the compiled catalogue. */
export const CATALOG_NOTICE =
  'Also Open Peaks, and single facts from listsofjohn.com, 14ers.com, Peakbagger, the ' +
  'traditional Adirondack heights and a recorded track. The Cairnbook peak catalogue is ' +
  'available under the Open Database License.';

export const MAP_CREDITS: readonly Credit[] = [
  OPEN_STREET_MAP,
  NATURAL_EARTH,
  { source: 'US Census Bureau', licence: 'Public domain', url: 'https://www.census.gov' },
];

export const INTERFACE_CREDITS: readonly Credit[] = [
  {
    source: 'Fraunces © The Fraunces Project Authors',
    licence: 'SIL Open Font License 1.1',
    url: 'https://github.com/undercasetype/Fraunces',
  },
  {
    source: 'IBM Plex Mono © IBM Corp.',
    licence: 'SIL Open Font License 1.1',
    url: 'https://github.com/IBM/plex',
  },
  {
    source: 'Lucide © Lucide Icons and Contributors',
    licence: 'ISC; MIT for the icons derived from Feather',
    url: 'https://lucide.dev/license',
  },
  {
    source: 'Unicode CLDR © Unicode, Inc.',
    licence: 'Unicode License v3',
    url: 'https://www.unicode.org/license.txt',
  },
];
