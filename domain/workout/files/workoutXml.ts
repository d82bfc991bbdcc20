import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { WorkoutFileError } from './WorkoutFileError';

/** Names are in lower case and have no namespace prefix, because producers disagree on both. */
export interface XmlNode {
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  children: XmlNode[];
}

/** A node of the parser's ordered output: `{[name]: children, ':@': attributes}` or `{'#text': text}`. */
type OrderedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  htmlEntities: true,
  transformTagName: name => name.toLowerCase(),
  transformAttributeName: name => name.toLowerCase(),
});

/** Returns the root element. */
export function parseWorkoutXml(text: string): XmlNode {
  // Hand-written descriptions often have an unescaped "&", which only the validator rejects.
  if (XMLValidator.validate(text.replace(/&/g, '')) !== true) {
    throw new WorkoutFileError('damagedFile');
  }
  try {
    return convertNodes(parser.parse(text))[0];
  } catch {
    throw new WorkoutFileError('damagedFile');
  }
}

export function findChildren(
  node: XmlNode | undefined,
  name: string,
): XmlNode[] {
  return node?.children.filter(child => child.name === name) ?? [];
}

/** Returns the first descendant at `path`. */
export function findChild(
  node: XmlNode | undefined,
  ...path: string[]
): XmlNode | undefined {
  return path.reduce((parent, name) => findChildren(parent, name).at(0), node);
}

function convertNodes(nodes: OrderedNode[]): XmlNode[] {
  return nodes
    .filter(node => !('#text' in node))
    .map(node => {
      const [name] = Object.keys(node);
      const content = node[name] as OrderedNode[];
      return {
        name,
        attributes: (node[':@'] ?? {}) as XmlNode['attributes'],
        text: content.map(child => child['#text'] ?? '').join(''),
        children: convertNodes(content),
      };
    });
}
