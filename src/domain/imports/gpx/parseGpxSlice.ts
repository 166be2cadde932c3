import { type X2jOptions, XMLParser, XMLValidator } from 'fast-xml-parser';

import type { Coordinates } from '../../catalog/types';
import { GpxFileError } from './gpxErrors';
import { REOPENED_ATTRIBUTE } from './xmlSlicer';

export type GpxPointKind = 'trkpt' | 'wpt' | 'rtept';

/** A coordinate that is absent or not a number is NaN. */
export interface GpxPoint extends Coordinates {
  kind: GpxPointKind;
  timeText: string | undefined;
}

export interface GpxVisitor {
  startSegment(): void;
  visitPoint(point: GpxPoint): void;
}

type ElementName = GpxPointKind | 'gpx' | 'trk' | 'trkseg' | 'rte' | 'time';

/** A node of fast-xml-parser's `preserveOrder` output. */
interface XmlNode extends Partial<Record<ElementName, XmlNode[]>> {
  ':@'?: Record<string, string | undefined>;
  '#text'?: string;
}

const PARSER_OPTIONS: X2jOptions = {
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  processEntities: false,
  jPath: false,
};
const EXTENSION_STOP_NODES = ['gpx.trk.trkseg.trkpt.extensions'];

// An element that holds only a number, such as an elevation or a heart rate, is well formed and
// never read. With the indentation around them, these are a third or more of a recorded track.
const NUMERIC_ELEMENT_PATTERN = /<(?!gpx>)([a-z][\w:]*)>-?[\d.]+<\/\1>/g;
const INDENTATION_PATTERN = />\s+</g;

function removeUnusedMarkup(xml: string): string {
  return xml.replace(NUMERIC_ELEMENT_PATTERN, ' ').replace(INDENTATION_PATTERN, '><');
}

const SECTION_PATTERN = /<!--[^]*?-->|<!\[CDATA\[[^]*?\]\]>|<\?[^]*?\?>/g;

/** XMLParser reads past the end of a processing instruction that holds an unpaired quote. */
function removeProcessingInstructions(xml: string): string {
  if (!xml.includes('<?')) return xml;
  return xml.replace(SECTION_PATTERN, (section) => (section.startsWith('<?') ? '' : section));
}

function parseCoordinate(text: string | undefined): number {
  // Some exporters format numbers with the device's decimal comma.
  return text ? Number(text.replace(',', '.')) : NaN;
}

function readPoint(kind: GpxPointKind, node: XmlNode): GpxPoint {
  return {
    kind,
    lat: parseCoordinate(node[':@']?.lat),
    lon: parseCoordinate(node[':@']?.lon),
    timeText: node[kind]?.find((child) => child.time)?.time?.[0]?.['#text'],
  };
}

function visitNodes(nodes: readonly XmlNode[], visitor: GpxVisitor): void {
  for (const node of nodes) {
    if (node.trkpt) visitor.visitPoint(readPoint('trkpt', node));
    else if (node.wpt) visitor.visitPoint(readPoint('wpt', node));
    else if (node.rtept) visitor.visitPoint(readPoint('rtept', node));
    else {
      const children = node.gpx ?? node.trk ?? node.trkseg ?? node.rte;
      if (!children) continue;
      if (!node[':@']?.[REOPENED_ATTRIBUTE]) visitor.startSegment();
      visitNodes(children, visitor);
    }
  }
}

function parseXml(xml: string): XmlNode[] {
  const validation = XMLValidator.validate(xml);
  if (validation !== true) throw new GpxFileError('malformed', validation.err.msg);
  // Every element is tested against the stop nodes, so a slice without extensions passes none.
  const stopNodes = xml.includes('extensions') ? EXTENSION_STOP_NODES : [];
  try {
    return new XMLParser({ ...PARSER_OPTIONS, stopNodes }).parse(removeProcessingInstructions(xml));
  } catch (error) {
    throw new GpxFileError('malformed', String(error));
  }
}

/** Validates one slice from `XmlSlicer` and passes its points to `visitor` in document order. */
export function parseGpxSlice(xml: string, visitor: GpxVisitor): void {
  visitNodes(parseXml(removeUnusedMarkup(xml)), visitor);
}
