import type {TNode} from 'txml/txml';
import type {TrackPoint} from '../geo/point';
import {wrapDegrees} from '../geo/projection';
import {quantizePoint} from '../tracks/fixedPoint';
import {parseNumber, parseTime} from './parseValues';
import {getLocalName} from './scanGpx';

/** Returns the descendants of `element` named `name`, in document order. */
export function findDescendants(element: TNode, name: string): TNode[] {
  return element.children.flatMap(child => {
    if (typeof child === 'string') {
      return [];
    }
    return getLocalName(child.tagName) === name ? [child] : findDescendants(child, name);
  });
}

export function getText(element: TNode): string {
  return element.children.filter(child => typeof child === 'string').join('');
}

/** Descends into extensions, where each program nests speed and accuracy in its own way. */
function readFields(element: TNode, point: TrackPoint): void {
  for (const child of element.children) {
    if (typeof child === 'string') {
      continue;
    }
    const content = child.children[0];
    if (typeof content !== 'string') {
      readFields(child, point);
      continue;
    }
    switch (getLocalName(child.tagName)) {
      case 'ele':
        point.ele ??= parseNumber(content);
        break;
      case 'time':
        point.t ||= parseTime(content);
        break;
      case 'speed':
        point.speedMps ??= parseNumber(content);
        break;
      case 'accuracy':
      case 'accuracy_horizontal':
      case 'hacc':
        point.accuracyM ??= parseNumber(content);
        break;
    }
  }
}

/** Returns undefined when the position is unreadable. `t` is NaN when the time is. */
export function readPoint(element: TNode): TrackPoint | undefined {
  const {attributes} = element;
  const lat = parseNumber(attributes.lat ?? attributes.LAT);
  const lon = parseNumber(attributes.lon ?? attributes.LON);
  // Some programs write longitudes from 0 to 360.
  if (lat === undefined || lon === undefined || Math.abs(lat) > 90 || Math.abs(lon) > 360) {
    return undefined;
  }
  const point: TrackPoint = {
    t: NaN,
    lat,
    lon: wrapDegrees(lon),
    ele: undefined,
    speedMps: undefined,
    accuracyM: undefined,
    segment: 0,
  };
  readFields(element, point);
  return quantizePoint(point);
}
