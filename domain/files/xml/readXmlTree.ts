import type { ReadableFile } from '../../../model/readableFile';
import { FileReadError } from '../FileReadError';
import { createProgressReporter } from '../progressReporter';
import { readXmlElements, type XmlElement } from './readXmlElements';

export interface XmlNode extends Pick<
  XmlElement,
  'name' | 'attributes' | 'text'
> {
  children: XmlNode[];
}

/** Returns the root element with all its descendants. The caller limits the size of `file`. */
export async function readXmlTree(file: ReadableFile): Promise<XmlNode> {
  const siblingsByDepth: XmlNode[][] = [[]];
  const { isTruncated } = await readXmlElements(
    file,
    {
      openElement({ depth }) {
        siblingsByDepth[depth + 1] = [];
      },
      closeElement({ name, attributes, text, depth }) {
        const children = siblingsByDepth[depth + 1];
        siblingsByDepth[depth].push({ name, attributes, text, children });
      },
    },
    createProgressReporter({}),
  );
  if (isTruncated) {
    throw new FileReadError('damagedFile');
  }
  return siblingsByDepth[0][0];
}
