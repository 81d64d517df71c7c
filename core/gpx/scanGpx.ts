import {type TNode, parse} from 'txml/txml';
import type {Steps} from '../steps/steps';
import {GpxError} from './gpxError';

const ELEMENTS_PER_STEP = 500;
const ROOT_START = /<(?:[\w.-]+:)?gpx[\s/>]/i;
const ROOT_END = /<\/(?:[\w.-]+:)?gpx\s*>|<gpx(?:\s[^<>]*)?\/>/i;
// txml restarts from the top of the text, without end, when either element is left unclosed.
const RAW_TEXT_TERMINATORS = '</script></style>';
const DAMAGED_MESSAGE = 'This GPX file is damaged. Export it again from where it was made.';

const CONTAINERS = new Set(['gpx', 'trk', 'trkseg', 'rte']);

export interface GpxVisitor {
  openContainer(name: string): void;
  closeContainer(name: string): void;
  /** Receives each other child of a container, with its subtree. */
  visitElement(name: string, element: TNode): void;
}

/** The name without its namespace prefix, in lower case. */
export function getLocalName(tagName: string): string {
  return tagName.slice(tagName.indexOf(':') + 1).toLowerCase();
}

function parseElement(
  text: string,
  startIndex: number,
  decodeEntities: boolean,
): TNode & {pos: number} {
  try {
    const options = {
      pos: startIndex,
      parseNode: true,
      setPos: true,
      selfClosingTags: [],
      decodeEntities,
    };
    // With `parseNode` and `setPos`, txml returns one node and its end, which its types omit.
    return parse(text, options) as unknown as TNode & {pos: number};
  } catch {
    throw new GpxError(DAMAGED_MESSAGE);
  }
}

/** Parses one point at a time, so that no tree of the whole document is ever in memory. */
export function* scanGpx(document: string, visitor: GpxVisitor): Steps<void> {
  if (!ROOT_START.test(document)) {
    throw new GpxError('This is not a GPX file. Export the ride or route as GPX and try again.');
  }
  if (!ROOT_END.test(document)) {
    throw new GpxError('This GPX file is cut short. Download or export it again.');
  }
  const text = document + RAW_TEXT_TERMINATORS;
  const tagPattern = /<(\/?)(?:[\w.-]+:)?([\w.-]+)|<!--[^]*?(?:-->|$)/g;
  let elementCount = 0;
  for (let tag = tagPattern.exec(text); tag; tag = tagPattern.exec(text)) {
    const isEndTag = tag[1] === '/';
    const name = tag[2]?.toLowerCase();
    if (name === undefined) {
      continue;
    }
    if (isEndTag) {
      visitor.closeContainer(name);
    } else if (CONTAINERS.has(name)) {
      visitor.openContainer(name);
    } else {
      const element = parseElement(text, tag.index, name !== 'trkpt');
      if (element.pos <= tag.index || element.pos > document.length) {
        throw new GpxError(DAMAGED_MESSAGE);
      }
      tagPattern.lastIndex = element.pos;
      visitor.visitElement(name, element);
      elementCount += 1;
      if (elementCount % ELEMENTS_PER_STEP === 0) {
        yield element.pos / text.length;
      }
    }
  }
}
