import { XMLParser } from 'fast-xml-parser';
import type { ReadableFile } from '../../../model/readableFile';
import { ActivityFileError } from '../ActivityFileError';
import type { ProgressReporter } from '../progressReporter';
import { readXmlFragments } from './readXmlFragments';

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  children: XmlElement[];
}

/** The part of a format that is read. Names have no namespace prefix. */
export interface XmlVocabulary {
  /** The text-only elements to keep. */
  valueNames: string[];
  /** The elements that are replaced by their children. */
  wrapperNames: string[];
}

/** A node of fast-xml-parser's `preserveOrder` output: `{[name]: children, ':@': attributes}`. */
type OrderedNode = Record<string, unknown>;

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';
const PREFIX_PATTERN = '(?:\\w+:)?';

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  // Enables numeric character references such as &#233;.
  htmlEntities: true,
  jPath: false,
});

/** Matches wrapper tags and unread values, which take about half of the parser's time. */
function createUnusedMarkupPattern({
  valueNames,
  wrapperNames,
}: XmlVocabulary): RegExp {
  const wrapperTag = `/?${PREFIX_PATTERN}(?:${wrapperNames.join('|')})(?:\\s[^<>]*)?>`;
  const unreadValue = `(?!${PREFIX_PATTERN}(?:${valueNames.join('|')})>)[\\w:]+>[^<>]*</[\\w:]+>`;
  return new RegExp(`(?:<(?:${wrapperTag}|${unreadValue})\\s*)+`, 'g');
}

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

function parseFragment(fragment: string): XmlElement[] {
  try {
    return createElement('', {}, parser.parse(fragment)).children;
  } catch {
    throw new ActivityFileError('damagedFile');
  }
}

/** Returns the text of the first child of `element` whose name is `name`. */
export function getChildText(
  element: XmlElement,
  name: string,
): string | undefined {
  return element.children.find(child => child.name === name)?.text;
}

/**
 * Parses `file` one fragment at a time, and passes each fragment's top-level
 * elements to `onElement` in document order. An element that spans fragments
 * arrives with its first children; the others follow as top-level elements.
 */
export function readXmlElements(
  file: ReadableFile,
  vocabulary: XmlVocabulary,
  onElement: (element: XmlElement) => void,
  reportProgress: ProgressReporter,
): Promise<{ isTruncated: boolean }> {
  const unusedMarkup = createUnusedMarkupPattern(vocabulary);
  return readXmlFragments(
    file,
    fragment =>
      parseFragment(fragment.replace(unusedMarkup, '')).forEach(onElement),
    reportProgress,
  );
}
