import {stringify} from 'txml/txml';
import type {RoutePoint, TrackPoint} from '../geo/point';
import type {Steps} from '../steps/steps';
import type {GpxItem} from './gpxItem';
import {normalizeName} from './parseValues';

const POINTS_PER_STEP = 500;
const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Roostline" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2" xmlns:roostline="urn:roostline:gpx:1">`;

function formatName(name: string): string {
  return stringify([{tagName: 'name', attributes: {}, children: [normalizeName(name)]}], {
    encodeEntities: true,
  });
}

// Fixed notation at the stored precision: GPX does not allow an exponent.
function formatValue(tagName: string, value: number | undefined): string {
  return value === undefined ? '' : `<${tagName}>${value.toFixed(2)}</${tagName}>`;
}

function wrapIfPresent(tagName: string, content: string): string {
  return content && `<${tagName}>${content}</${tagName}>`;
}

function formatPoint(tagName: string, {lat, lon, ele}: RoutePoint, content = ''): string {
  return `<${tagName} lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${formatValue('ele', ele)}${content}</${tagName}>`;
}

// Speed and accuracy are inputs of the analysis, so an import needs them to give the same figures.
function formatTrackPoint(point: TrackPoint): string {
  const extensions =
    wrapIfPresent('gpxtpx:TrackPointExtension', formatValue('gpxtpx:speed', point.speedMps)) +
    formatValue('roostline:accuracy', point.accuracyM);
  const time = `<time>${new Date(point.t).toISOString()}</time>`;
  return formatPoint('trkpt', point, time + wrapIfPresent('extensions', extensions));
}

function* formatPoints<Point>(
  points: readonly Point[],
  format: (point: Point, previous?: Point) => string,
): Steps<string> {
  const lines: string[] = [];
  for (let index = 0; index < points.length; index += 1) {
    if (index % POINTS_PER_STEP === 0) {
      yield index / points.length;
    }
    lines.push(format(points[index]!, points[index - 1]));
  }
  return lines.join('\n');
}

/**
 * Returns a GPX 1.1 document: a ride as a `trk` with one `trkseg` per segment, a route as an `rte`.
 */
export function* writeGpx(item: GpxItem): Steps<string> {
  const name = formatName(item.name);
  if (item.kind === 'route') {
    const points = yield* formatPoints(item.points, point => formatPoint('rtept', point));
    return `${DOCUMENT_START}\n<rte>${name}\n${points}\n</rte>\n</gpx>\n`;
  }
  const points = yield* formatPoints(item.points, (point, previous = point) => {
    const segmentBreak = point.segment === previous.segment ? '' : '</trkseg><trkseg>\n';
    return segmentBreak + formatTrackPoint(point);
  });
  return `${DOCUMENT_START}\n<trk>${name}<trkseg>\n${points}\n</trkseg></trk>\n</gpx>\n`;
}
