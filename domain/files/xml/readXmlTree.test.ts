import { createSampleFile } from '../../../dev/activities/sampleActivities';
import { readXmlTree } from './readXmlTree';

function readMarkup(markup) {
  return readXmlTree(createSampleFile('document.xml', markup));
}

describe('readXmlTree', () => {
  it('returns the elements in document order, without prefixes', async () => {
    expect(
      await readMarkup('<a><x:b id="1"><c> one </c></x:b><d/></a>'),
    ).toMatchObject({
      name: 'a',
      children: [
        { name: 'b', attributes: { id: '1' }, children: [{ text: 'one' }] },
        { name: 'd', children: [] },
      ],
    });
  });

  it.each(['Out &amp; back', 'Out & back', '<![CDATA[Out & back]]>'])(
    'reads the ampersand of %s',
    async content => {
      expect((await readMarkup(`<a>${content}</a>`)).text).toBe('Out & back');
    },
  );

  it('resolves a reference to an emoji', async () => {
    expect((await readMarkup('<a id="&#127939;"/>')).attributes.id).toBe('🏃');
  });

  it('rejects a text of over 1 MB', async () => {
    await expect(readMarkup(`<a>${'x'.repeat(1_100_000)}</a>`)).rejects.toThrow(
      'over 1 MB',
    );
  });

  it.each([
    ['a missing end tag', '<a><b/>'],
    ['a mismatched end tag', '<a><b></c></a>'],
    ['100 nested elements', '<a>'.repeat(100) + '</a>'.repeat(100)],
  ])('rejects %s', async (_, markup) => {
    await expect(readMarkup(markup)).rejects.toThrow('damaged');
  });
});
