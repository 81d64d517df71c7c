import type {TNode} from 'txml/txml';
import type {TrackPoint} from '../geo/point';
import type {Steps} from '../steps/steps';
import {GpxError} from './gpxError';
import {type PointFields, matchUsualTrackPoint, parsePoint, readPointFields} from './pointFields';
import {findDescendants, getLocalName, getText, listChildElements, parseElement} from './xml';

const CHARACTERS_PER_STEP = 50_000;
const ROOT_START = /<((?:[\w.-]+:)?gpx)(?=[\s/>])([^<>]*\/>)?/i;
const TAG_OR_COMMENT = /<(\/?)(?:[\w.-]+:)?([\w.-]+)|<!--[^]*?(?:-->|$)/g;
const RAW_TEXT_START = /<(?:script|style)/;

/** A `trk` or `rte` element as read. */
export interface GpxLine {
  isTrack: boolean;
  name: string;
  segments: TrackPoint[][];
  /** Text of the first `time` among its points. */
  firstTime?: string;
}

export interface GpxContents {
  name: string;
  lines: GpxLine[];
  /** The line whose end tag has not been reached yet. */
  openLine?: GpxLine;
  hasWaypoints: boolean;
  hasUnreadablePoints: boolean;
}

function addPoint(contents: GpxContents, fields: PointFields): void {
  const {openLine} = contents;
  const point = parsePoint(fields);
  if (!point) {
    contents.hasUnreadablePoints = true;
  } else if (openLine) {
    openLine.firstTime ??= fields.time;
    openLine.segments[openLine.segments.length - 1]!.push(point);
  }
}

function addElement(contents: GpxContents, name: string, element: TNode): void {
  if (name === 'trkpt') {
    addPoint(contents, readPointFields(element));
  } else if (name === 'rtept') {
    // Garmin stores the way to the next route point as `rpt` extensions.
    for (const pointElement of [element, ...findDescendants(element, 'rpt')]) {
      addPoint(contents, readPointFields(pointElement));
    }
  } else if (name === 'name') {
    (contents.openLine ?? contents).name = getText(element);
  } else if (name === 'metadata') {
    const nameElement = listChildElements(element).find(child => getLocalName(child) === 'name');
    contents.name = nameElement ? getText(nameElement) : '';
  } else if (name === 'wpt') {
    contents.hasWaypoints = true;
  }
}

/** Reads the next container tag or whole element after `index`, and returns the index past it. */
function readNext(contents: GpxContents, text: string, index: number): number {
  const usualPoint = matchUsualTrackPoint(text, index);
  if (usualPoint) {
    addPoint(contents, usualPoint.fields);
    return usualPoint.endIndex;
  }
  TAG_OR_COMMENT.lastIndex = index;
  const tag = TAG_OR_COMMENT.exec(text);
  if (!tag) {
    return text.length;
  }
  const name = tag[2]?.toLowerCase();
  const isLine = name === 'trk' || name === 'rte';
  if (tag[1] === '/') {
    if (isLine) {
      contents.openLine = undefined;
    }
  } else if (isLine) {
    contents.openLine = {isTrack: name === 'trk', name: '', segments: [[]]};
    contents.lines.push(contents.openLine);
  } else if (name === 'trkseg') {
    contents.openLine?.segments.push([]);
  } else if (name && name !== 'gpx') {
    const element = parseElement(text, tag.index, name !== 'trkpt');
    addElement(contents, name, element);
    return element.pos;
  }
  return TAG_OR_COMMENT.lastIndex;
}

function checkRoot(document: string): void {
  const [, rootName, selfClosingEnd] = ROOT_START.exec(document) ?? [];
  if (!rootName) {
    throw new GpxError('This is not a GPX file. Export the ride or route as GPX and try again.');
  }
  const endTagIndex = document.lastIndexOf(`</${rootName}`);
  const hasEndTag =
    endTagIndex >= 0 && /^\s*>/.test(document.slice(endTagIndex + `</${rootName}`.length));
  if (!hasEndTag && !selfClosingEnd) {
    throw new GpxError('This GPX file is cut short. Download or export it again.');
  }
}

/** Parses one point at a time, so that no tree of the whole document is ever in memory. */
export function* scanGpx(document: string): Steps<GpxContents> {
  checkRoot(document);
  // txml restarts from the top of the text, without end, when either element is left unclosed.
  const text = RAW_TEXT_START.test(document) ? `${document}</script></style></>` : document;
  const contents: GpxContents = {
    name: '',
    lines: [],
    hasWaypoints: false,
    hasUnreadablePoints: false,
  };
  let index = 0;
  while (index < text.length) {
    yield index / text.length;
    const stepEndIndex = Math.min(index + CHARACTERS_PER_STEP, text.length);
    while (index < stepEndIndex) {
      index = readNext(contents, text, index);
    }
  }
  return contents;
}
