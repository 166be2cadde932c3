import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { CATALOG_PEAKS } from '../../catalog/catalog';
import { ImportCancelledError } from '../importFile';
import { MAX_GPX_BYTES } from './gpxErrors';
import expectedResults from './testing/fixtures/expected.json';
import {
  buildGpx,
  buildImportFile,
  buildPoint,
  buildTrack,
  importContent,
  importFiles,
  listSuggestions,
} from './testing/gpxBuilders';

const TRACK = buildTrack(buildPoint({ time: '2024-06-15T09:00:00Z' }));
const VALID_GPX = buildGpx(TRACK);

const buildNestedGpx = (depth: number) =>
  buildGpx('<a>'.repeat(depth - 1), '</a>'.repeat(depth - 1));

it.each(Object.entries(expectedResults))('reads the sample %s', async (fileName, expected) => {
  const bytes = readFileSync(join(__dirname, 'testing/fixtures', fileName));
  const { days, refusals } = await importContent(bytes, { peaks: CATALOG_PEAKS });
  const error = refusals[0]?.error.code;
  expect(error ? { error } : { days: listSuggestions(days) }).toEqual(expected);
});

describe('accepted forms', () => {
  it.each([
    ['blank lines before the declaration', `\r\n  ${VALID_GPX}`],
    ['big-endian UTF-16', Buffer.from(`\uFEFF${VALID_GPX}`, 'utf16le').swap16()],
    ['single quotes', VALID_GPX.replaceAll('"', "'")],
    ['a time in CDATA', VALID_GPX.replace(/(2024.*Z)/, '<![CDATA[$1]]>')],
    ['a DOCTYPE', `<!DOCTYPE gpx [<!ENTITY name "<b>Ben</b>">]><gpx>${TRACK}</gpx>`],
  ])('reads a file with %s', async (_, content) => {
    const { days } = await importContent(content);
    expect(listSuggestions(days)).toEqual([{ date: '2024-06-15', peakIds: ['west'] }]);
  });

  it('reads a file whatever its name', async () => {
    expect((await importFiles([buildImportFile(VALID_GPX, 'log.csv')])).days).toHaveLength(1);
  });

  it('does not expand entities', async () => {
    const content = '<!DOCTYPE gpx [<!ENTITY y "56.5">]><gpx><wpt lat="&y;" lon="-4.5"/></gpx>';
    expect(await importContent(content)).toEqual({ days: [], refusals: [] });
  });

  it('accepts 100 levels of nesting', async () => {
    expect((await importContent(buildNestedGpx(100))).refusals).toEqual([]);
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', '', 'malformed'],
    ['a missing end tag', VALID_GPX.replace('</gpx>', ''), 'malformed'],
    ['mismatched tags', VALID_GPX.replace('</trkseg>', '</rte>'), 'malformed'],
    ['an unclosed attribute value', VALID_GPX.replace('" lon', ' lon'), 'malformed'],
    ['a second root element', `${VALID_GPX}<gpx/>`, 'malformed'],
    ['KML', '<?xml version="1.0"?><kml><Document/></kml>', 'notGpx'],
    ['text that is not XML', 'date,peak\n2024-06-15,Ben Nevis', 'notGpx'],
    ['101 levels of nesting', buildNestedGpx(101), 'tooDeep'],
  ])('refuses %s', async (_, content, code) => {
    expect(await importContent(content)).toMatchObject({
      days: [],
      refusals: [{ error: { code } }],
    });
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const readBytes = jest.fn();
    const file = { name: 'large.gpx', sizeBytes: MAX_GPX_BYTES + 1, readBytes };
    expect((await importFiles([file])).refusals[0]?.error.code).toBe('tooLarge');
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('reads a file whose size is exactly 20 MB', async () => {
    const file = { ...buildImportFile(VALID_GPX), sizeBytes: MAX_GPX_BYTES };
    expect((await importFiles([file])).refusals).toEqual([]);
  });

  it('refuses a file over 20 MB whose reported size is 0', async () => {
    const file = { ...buildImportFile(new Uint8Array(MAX_GPX_BYTES + 1)), sizeBytes: 0 };
    expect((await importFiles([file])).refusals[0]?.error.code).toBe('tooLarge');
  });

  it('refuses a file that cannot be read', async () => {
    const file = { ...buildImportFile(''), readBytes: () => Promise.reject(new Error('ENOENT')) };
    expect((await importFiles([file])).refusals[0]?.error.code).toBe('unreadable');
  });

  it('imports the files that follow a refused one', async () => {
    const files = [buildImportFile('<gpx>', 'bad.gpx'), buildImportFile(VALID_GPX)];
    expect(await importFiles(files)).toMatchObject({
      days: [{ date: '2024-06-15' }],
      refusals: [{ fileName: 'bad.gpx' }],
    });
  });
});

describe('task control', () => {
  it('reports increasing progress up to 1', async () => {
    const fractions: number[] = [];
    await importFiles([buildImportFile(VALID_GPX), buildImportFile('<kml/>')], {
      sliceBytes: 32,
      onProgress: (fraction) => fractions.push(fraction),
    });
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops at the next slice when cancelled', async () => {
    const signal = { aborted: false };
    const onProgress = jest.fn(() => (signal.aborted = true));
    await expect(importContent(VALID_GPX, { sliceBytes: 32, signal, onProgress })).rejects.toThrow(
      ImportCancelledError,
    );
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
