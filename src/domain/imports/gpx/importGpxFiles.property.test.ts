import fc from 'fast-check';

import type { GpxImportResult } from './importGpxFiles';
import {
  buildGpx,
  buildPoint,
  buildTrack,
  EAST_PEAK,
  importContent,
  WEST_PEAK,
} from './testing/gpxBuilders';

const RUN_OPTIONS = { numRuns: 300 };
const DECOY_POINT = buildPoint({ near: EAST_PEAK, time: '2001-01-01T12:00:00Z' });

const fillerArbitrary = fc.constantFrom(
  `<!-- it's ${DECOY_POINT} </trkseg> -->`,
  `<desc><![CDATA[${DECOY_POINT} ]] > </gpx>]]></desc>`,
  '<name>Mönch &amp; 槍ヶ岳 🏔️</name>',
  `<link href="a/>b" title='"c">'/>`,
  "<?editor it's <trkpt> ?>",
  '<extensions><山:色 xmlns:山="urn:x"><time>2002-02-02T12:00:00Z</time></山:色></extensions>',
  '\r\n\t',
);

const pointOptionsArbitrary = fc.record({
  near: fc.constantFrom(WEST_PEAK, EAST_PEAK),
  distanceM: fc.integer({ min: 0, max: 600 }),
  time: fc.option(
    fc.integer({ min: 0, max: 72 }).map((hour) => new Date(Date.UTC(2024, 5, 15, hour)).toJSON()),
    { nil: undefined, freq: 2 },
  ),
});

const trackPointArbitrary = fc
  .tuple(pointOptionsArbitrary, fillerArbitrary)
  .map(([options, filler]) => buildPoint(options).replace('<ele>', `${filler}<ele>`));

const elementArbitrary = fc.oneof(
  fc.array(fc.oneof(trackPointArbitrary, fillerArbitrary)).map((points) => buildTrack(...points)),
  pointOptionsArbitrary.map((options) => buildPoint({ ...options, kind: 'wpt' })),
  pointOptionsArbitrary.map((options) => `<rte>${buildPoint({ ...options, kind: 'rtept' })}</rte>`),
  fillerArbitrary,
);

const textArbitrary = fc.array(elementArbitrary).map((elements) => buildGpx(...elements));
const bytesArbitrary = fc
  .tuple(textArbitrary, fc.constantFrom<BufferEncoding>('utf8', 'utf16le'))
  .map(([text, encoding]) => Buffer.from(`\uFEFF${text}`, encoding));
const sliceBytesArbitrary = fc.integer({ min: 1, max: 500 });

/** Replaces up to 20 bytes with random ones or with a piece of markup. */
const damagedBytesArbitrary = fc
  .tuple(
    textArbitrary.map((text) => Buffer.from(text)),
    fc.nat(),
    fc.nat(20),
    fc.oneof(
      fc.uint8Array({ maxLength: 4 }),
      fc
        .constantFrom('<', '>', '"', '&', '</', '<!--', '<![CDATA[', '<?', '<!', '<__proto__/>')
        .map((markup) => Buffer.from(markup)),
    ),
  )
  .map(([bytes, position, removedCount, insertedBytes]) => {
    const index = position % bytes.length;
    return Buffer.concat([
      bytes.subarray(0, index),
      insertedBytes,
      bytes.subarray(index + removedCount),
    ]);
  });

const listErrorCodes = ({ refusals }: GpxImportResult) => refusals.map(({ error }) => error.code);

it('gives the same days wherever a file is cut into slices', async () => {
  const property = fc.asyncProperty(
    bytesArbitrary,
    sliceBytesArbitrary,
    async (bytes, sliceBytes) => {
      const { days } = await importContent(bytes, { sliceBytes: bytes.length });
      expect(await importContent(bytes, { sliceBytes })).toEqual({ days, refusals: [] });
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

it('gives days or a named error for a damaged file, never both', async () => {
  const property = fc.asyncProperty(
    damagedBytesArbitrary,
    sliceBytesArbitrary,
    async (bytes, sliceBytes) => {
      const result = await importContent(bytes, { sliceBytes });
      if (result.refusals.length === 0) return;
      expect(['malformed', 'notGpx']).toContain(listErrorCodes(result)[0]);
      expect(result.days).toEqual([]);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

it('gives the same outcome wherever a damaged file is cut into slices', async () => {
  const property = fc.asyncProperty(
    damagedBytesArbitrary,
    sliceBytesArbitrary,
    async (bytes, sliceBytes) => {
      const expected = await importContent(bytes, { sliceBytes: bytes.length });
      const actual = await importContent(bytes, { sliceBytes });
      expect(listErrorCodes(actual)).toEqual(listErrorCodes(expected));
      expect(actual.days).toEqual(expected.days);
    },
  );
  await fc.assert(property, { numRuns: 5000 });
});

it('refuses a file that is truncated at any position', async () => {
  const property = fc.asyncProperty(
    textArbitrary,
    fc.nat(),
    sliceBytesArbitrary,
    async (text, position, sliceBytes) => {
      const truncatedText = text.slice(0, position % text.trimEnd().length);
      const result = await importContent(truncatedText, { sliceBytes });
      expect(listErrorCodes(result)).toEqual(['malformed']);
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});
