import { XMLParser } from 'fast-xml-parser';
import { ActivityFileError } from '../ActivityFileError';

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  children: XmlElement[];
}

/** A node of fast-xml-parser's `preserveOrder` output: `{[name]: children, ':@': attributes}`. */
type OrderedNode = Record<string, unknown>;

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  // Enables numeric character references such as &#233;.
  htmlEntities: true,
});

function createElement(
  name: string,
  attributes: XmlElement['attributes'],
  nodes: OrderedNode[],
): XmlElement {
  const element: XmlElement = { name, attributes, text: '', children: [] };
  for (const node of nodes) {
    if (TEXT_KEY in node) {
      element.text += node[TEXT_KEY];
    } else {
      const [childName] = Object.keys(node);
      element.children.push(
        createElement(
          childName,
          (node[ATTRIBUTES_KEY] ?? {}) as XmlElement['attributes'],
          node[childName] as OrderedNode[],
        ),
      );
    }
  }
  return element;
}

/** Returns the top-level elements of `fragment`, whose tags need not be balanced. */
export function parseXmlFragment(fragment: string): XmlElement[] {
  try {
    return createElement('', {}, parser.parse(fragment)).children;
  } catch {
    throw new ActivityFileError('damagedFile');
  }
}
