import fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';
import { createSampleFile } from '../../../dev/activities/sampleActivities';
import {
  createAttributeReader,
  createElementReader,
  readXmlDocument,
} from './readXmlDocument';

const STRAY_POINT = '<trkpt lat="9"><ele>9</ele><cad>9</cad></trkpt>';

/** A template tag that fills each placeholder from its arbitrary. */
function generateText(strings, ...arbitraries) {
  return fc
    .tuple(...arbitraries)
    .map(values => String.raw({ raw: strings }, ...values));
}

const space = fc.constantFrom('', ' ', '\r\n\t');
const number = fc
  .integer({ min: -9000, max: 9000 })
  .map(value => `${value / 100}`);
const unrelatedMarkup = fc.constantFrom(
  '',
  '\n  ',
  '<elevation>9</elevation>',
  '<cadenceZone lat="9"/>',
  '<cmt>走 lat="9" &lt;ele&gt;9</cmt>',
  `<!-- ${STRAY_POINT} -->`,
  `<desc><![CDATA[${STRAY_POINT}]]></desc>`,
  '<trkptExtension>9</trkptExtension>',
);
const numberContent = fc.oneof(
  generateText`${space}${number}${space}`,
  generateText`<![CDATA[${number}]]>`,
  generateText`<!-- 9 -->${number}`,
);

function generateElement(name, content, attributes = fc.constant('')) {
  return fc.constantFrom(name, `ns3:${name}`).chain(qualifiedName => {
    const tag = fc.constant(qualifiedName);
    return generateText`<${tag}${attributes}${space}>${content}</${tag}${space}>`;
  });
}

function generateValue(name) {
  return fc.oneof(
    generateElement(name, numberContent, fc.constantFrom('', ' unit="m"')),
    fc.constantFrom('', `<${name}/>`, `<${name} />`),
  );
}

const position = fc.oneof(
  generateText` lat="${number}" lon="1"`,
  generateText`\nlon='1'\tlat${space}=${space}'${number}'`,
);
const point = fc.oneof(
  generateText`<trkpt${position}${space}/>`,
  generateElement(
    'trkpt',
    generateText`${unrelatedMarkup}${generateValue('ele')}<extensions>${unrelatedMarkup}${generateValue('cad')}</extensions>`,
    position,
  ),
);
// Long enough to span several chunks.
const document = fc
  .array(generateText`${unrelatedMarkup}${point}`, {
    minLength: 200,
    maxLength: 200,
  })
  .map(points => `<gpx><trkseg>${points.join('')}</trkseg></gpx>`);

function parseWholeDocument(xml) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    removeNSPrefix: true,
    parseTagValue: false,
    alwaysCreateTextNode: true,
  });
  return parser
    .parse(xml)
    .gpx.trkseg.trkpt.map(node =>
      [
        node['@_lat'],
        node.ele?.['#text'],
        node.extensions?.cad?.['#text'],
      ].join(),
    );
}

async function readPointsInPlace(xml) {
  const readers = [
    createAttributeReader('lat'),
    createElementReader('ele'),
    createElementReader('cad'),
  ];
  const points = [];
  await readXmlDocument(
    createSampleFile('track.gpx', xml),
    {
      visitElement: () => {},
      visitPoint: (_, markup) =>
        points.push(readers.map(readValue => readValue(markup)).join()),
    },
    async () => {},
  );
  return points;
}

describe('readXmlDocument', () => {
  it('reads the same point values as a parse of the whole document', async () => {
    const property = fc.asyncProperty(document, async xml => {
      expect(await readPointsInPlace(xml)).toEqual(parseWholeDocument(xml));
    });
    await fc.assert(property, { seed: 7, numRuns: 5, endOnFailure: true });
  });
});
