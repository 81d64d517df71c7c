import type {TNode} from 'txml/txml';
import type {TrackPoint} from '../geo/point';
import {wrapDegrees} from '../geo/projection';
import {quantizePoint} from '../tracks/fixedPoint';
import {parseNumber, parseTime} from './parseValues';
import {getLocalName} from './xml';

// The layout that nearly every recorder writes. Matching it is several times faster than parsing
// it.
const USUAL_TRACK_POINT = new RegExp(
  [
    '\\s*<trkpt lat="([^"<]*)" lon="([^"<]*)">',
    '(?:\\s*<ele>([^<]*)</ele>)?',
    '(?:\\s*<time>([^<\\s]*)</time>)?',
    '(?:\\s*<speed>([^<]*)</speed>)?',
    '(\\s*<extensions>[^<]*(?:<(?!!|/trkpt|/extensions)[^<]*){0,40}</extensions>)?',
    '\\s*</trkpt>',
  ].join(''),
  'y',
);
const SPEED_OR_ACCURACY_ELEMENT = /[<:](speed|h?acc\w*)(?:\s[^<>]*)?>([^<]+)<\/[^>]*>/gi;

/** The text of a point's values. */
export interface PointFields {
  lat: string | null | undefined;
  lon: string | null | undefined;
  ele?: string;
  time?: string;
  speed?: string;
  accuracy?: string;
}

function setField(fields: PointFields, name: string, content: string): void {
  if (name === 'ele' || name === 'time' || name === 'speed') {
    fields[name] ??= content;
  } else if (name === 'accuracy' || name === 'accuracy_horizontal' || name === 'hacc') {
    fields.accuracy ??= content;
  }
}

/** Descends into extensions, where each program nests speed and accuracy in its own way. */
function collectFields(element: TNode, fields: PointFields): void {
  for (const child of element.children) {
    if (typeof child === 'string') {
      continue;
    }
    const content = child.children[0];
    if (typeof content === 'string') {
      setField(fields, getLocalName(child), content);
    } else {
      collectFields(child, fields);
    }
  }
}

export function readPointFields(element: TNode): PointFields {
  const {attributes} = element;
  const fields = {lat: attributes.lat ?? attributes.LAT, lon: attributes.lon ?? attributes.LON};
  collectFields(element, fields);
  return fields;
}

/** Reads the track point that follows `index`, if there is one and it has the usual layout. */
export function matchUsualTrackPoint(
  text: string,
  index: number,
): {fields: PointFields; endIndex: number} | undefined {
  USUAL_TRACK_POINT.lastIndex = index;
  const match = USUAL_TRACK_POINT.exec(text);
  if (!match) {
    return undefined;
  }
  const fields = {lat: match[1], lon: match[2], ele: match[3], time: match[4], speed: match[5]};
  const extensions = match[6];
  if (extensions) {
    let element = SPEED_OR_ACCURACY_ELEMENT.exec(extensions);
    for (; element; element = SPEED_OR_ACCURACY_ELEMENT.exec(extensions)) {
      setField(fields, element[1]!.toLowerCase(), element[2]!);
    }
  }
  return {fields, endIndex: USUAL_TRACK_POINT.lastIndex};
}

/** Returns undefined when the position is unreadable. `t` is NaN when the time is. */
export function parsePoint(fields: PointFields): TrackPoint | undefined {
  const lat = parseNumber(fields.lat);
  const lon = parseNumber(fields.lon);
  // Some programs write longitudes from 0 to 360.
  if (lat === undefined || lon === undefined || Math.abs(lat) > 90 || Math.abs(lon) > 360) {
    return undefined;
  }
  return quantizePoint({
    t: fields.time ? parseTime(fields.time) : NaN,
    lat,
    lon: wrapDegrees(lon),
    ele: parseNumber(fields.ele),
    speedMps: parseNumber(fields.speed),
    accuracyM: parseNumber(fields.accuracy),
    segment: 0,
  });
}
