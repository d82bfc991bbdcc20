import { Buffer } from 'buffer';
import { createMemoryFile } from '../../../model/readableFile';
import { readXmlTree, type XmlNode } from '../../files/xml/readXmlTree';

/** Returns the root element. Every name is in lower case, because producers disagree on the case. */
export async function parseWorkoutXml(text: string): Promise<XmlNode> {
  const file = createMemoryFile('workout.xml', Buffer.from(text));
  return convertNamesToLowerCase(await readXmlTree(file));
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

function convertNamesToLowerCase({
  name,
  attributes,
  text,
  children,
}: XmlNode): XmlNode {
  return {
    name: name.toLowerCase(),
    attributes: Object.fromEntries(
      Object.entries(attributes).map(([key, value]) => [
        key.toLowerCase(),
        value,
      ]),
    ),
    text,
    children: children.map(convertNamesToLowerCase),
  };
}
