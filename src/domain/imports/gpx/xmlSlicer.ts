import { GpxFileError, MAX_NESTING_DEPTH } from './gpxErrors';

/** Marks a start tag that repeats an element left open by the previous slice. */
export const REOPENED_ATTRIBUTE = 'cairnbookReopened';

const START_TAG_PATTERN = /<([^\s<>/"']+)(?=[\s/>])[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*>/y;
// A DOCTYPE up to its internal subset, or one declaration inside that subset.
const DECLARATION_PATTERN = /<![A-Z][^>["']*(?:(?:"[^"]*"|'[^']*')[^>["']*)*[>[]/y;
const ROOT_NAME_PATTERN = /(^|:)gpx$/;
const POINT_NAME_PATTERN = /(^|:)(trkpt|wpt|rtept)$/;
const DELIMITED_SECTIONS = [
  { opening: '<!--', closing: '-->' },
  { opening: '<![CDATA[', closing: ']]>' },
  { opening: '<?', closing: '?>' },
];

interface SliceBoundary {
  index: number;
  /** The elements open at `index`, outermost first. */
  openNames: readonly string[];
}

interface BoundarySearch {
  boundary: SliceBoundary;
  endsInsideMarkup: boolean;
}

/** Returns the index after the comment, CDATA section or declaration, or -1 if it is incomplete. */
function findSectionEnd(text: string, startIndex: number, isInProlog: boolean): number {
  const section = DELIMITED_SECTIONS.find(({ opening }) => text.startsWith(opening, startIndex));
  if (!section) {
    DECLARATION_PATTERN.lastIndex = startIndex;
    return isInProlog && DECLARATION_PATTERN.test(text) ? DECLARATION_PATTERN.lastIndex : -1;
  }
  const closingIndex = text.indexOf(section.closing, startIndex + section.opening.length);
  return closingIndex === -1 ? -1 : closingIndex + section.closing.length;
}

/** Returns the name of the start tag and the index after it, or null if it is incomplete. */
function matchStartTag(text: string, startIndex: number) {
  START_TAG_PATTERN.lastIndex = startIndex;
  const name = START_TAG_PATTERN.exec(text)?.[1];
  if (name !== undefined) return { name, endIndex: START_TAG_PATTERN.lastIndex };
  if (!text.includes('<', startIndex + 1)) return null;
  const excerpt = text.slice(startIndex, startIndex + 40);
  throw new GpxFileError('malformed', `invalid start tag at ${JSON.stringify(excerpt)}`);
}

/** Finds the last start tag in `text` that is inside the root element and outside every point. */
function findLastBoundary(text: string, initialOpenNames: readonly string[]): BoundarySearch {
  const openNames = [...initialOpenNames];
  let boundary: SliceBoundary = { index: 0, openNames: initialOpenNames };
  let hasRoot = openNames.length > 0;
  let pointDepth = Infinity;

  for (let index = text.indexOf('<'); index !== -1; index = text.indexOf('<', index)) {
    const marker = text[index + 1];
    if (marker === '/') {
      openNames.pop();
      index += 2;
      continue;
    }
    if (marker === '!' || marker === '?') {
      index = findSectionEnd(text, index, !hasRoot);
      if (index === -1) return { boundary, endsInsideMarkup: true };
      continue;
    }

    const tag = matchStartTag(text, index);
    if (!tag) return { boundary, endsInsideMarkup: true };
    const depth = openNames.length + 1;
    if (depth === 1) {
      if (hasRoot) throw new GpxFileError('malformed', `second root element <${tag.name}>`);
      if (!ROOT_NAME_PATTERN.test(tag.name)) {
        throw new GpxFileError('notGpx', `root element is <${tag.name}>, expected <gpx>`);
      }
      hasRoot = true;
    } else if (depth > MAX_NESTING_DEPTH) {
      throw new GpxFileError(
        'tooDeep',
        `depth ${depth} exceeds MAX_NESTING_DEPTH ${MAX_NESTING_DEPTH}`,
      );
    } else if (depth <= pointDepth) {
      boundary = { index, openNames: openNames.slice() };
      pointDepth = POINT_NAME_PATTERN.test(tag.name) ? depth : Infinity;
    }
    if (text[tag.endIndex - 2] !== '/') openNames.push(tag.name);
    index = tag.endIndex;
  }
  return { boundary, endsInsideMarkup: false };
}

/**
 * Cuts a GPX text that arrives in chunks into standalone XML documents, because fast-xml-parser
 * reads whole documents only. Elements open at a cut are closed in one slice and reopened in the
 * next. A point is never divided. Reading and validating the slices is left to the parser.
 */
export class XmlSlicer {
  private pendingText = '';
  private openNames: readonly string[] = [];

  get pendingLength(): number {
    return this.pendingText.length;
  }

  /** Returns the next slice, or null if more text is needed. The last slice is left as it ends. */
  appendChunk(chunk: string, isLastChunk: boolean): string | null {
    let text = this.pendingText + chunk;
    if (this.openNames.length === 0) {
      // Some exporters write blank lines before the XML declaration.
      text = text.trimStart();
      if (text !== '' && !text.startsWith('<')) {
        throw new GpxFileError('notGpx', `first character is ${JSON.stringify(text[0])}, not "<"`);
      }
    }
    const { boundary, endsInsideMarkup } = findLastBoundary(text, this.openNames);
    if (isLastChunk && endsInsideMarkup) {
      throw new GpxFileError('malformed', 'a tag, comment or CDATA section is not closed');
    }
    const startTags = this.openNames.map((name) => `<${name} ${REOPENED_ATTRIBUTE}="true">`);
    if (isLastChunk) return startTags.join('') + text;

    this.pendingText = text.slice(boundary.index);
    this.openNames = boundary.openNames;
    if (boundary.index === 0) return null;
    const endTags = boundary.openNames.map((name) => `</${name}>`).reverse();
    return startTags.join('') + text.slice(0, boundary.index) + endTags.join('');
  }
}
