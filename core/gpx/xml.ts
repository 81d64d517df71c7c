import {type TNode, parse} from 'txml/txml';
import {GpxError} from './gpxError';

const DAMAGED_MESSAGE = 'This GPX file is damaged. Export it again from where it was made.';

/** An element, and the index in the text just past its end tag. */
type ParsedElement = TNode & {pos: number};

/** Parses the one element that starts at `startIndex`. */
export function parseElement(
  text: string,
  startIndex: number,
  decodeEntities = false,
): ParsedElement {
  const options = {
    pos: startIndex,
    parseNode: true,
    setPos: true,
    selfClosingTags: [],
    decodeEntities,
  };
  let element: ParsedElement;
  try {
    // With `parseNode` and `setPos`, txml returns one node and its end, which its types omit.
    element = parse(text, options) as unknown as ParsedElement;
  } catch {
    throw new GpxError(DAMAGED_MESSAGE);
  }
  if (element.pos <= startIndex) {
    throw new GpxError(DAMAGED_MESSAGE);
  }
  return element;
}

/** The name without its namespace prefix, in lower case. */
export function getLocalName({tagName}: TNode): string {
  return tagName.slice(tagName.indexOf(':') + 1).toLowerCase();
}

export function getText(element: TNode): string {
  return element.children.filter(child => typeof child === 'string').join('');
}

export function listChildElements(element: TNode): TNode[] {
  return element.children.filter(child => typeof child !== 'string');
}

/** Returns the descendants of `element` named `name`, in document order. */
export function findDescendants(element: TNode, name: string): TNode[] {
  return listChildElements(element).flatMap(child =>
    getLocalName(child) === name ? child : findDescendants(child, name),
  );
}
