import {
  omitFields,
  simulateTrack,
} from '../../../dev/activities/simulateTrack';
import { encodeGpx } from '../../../dev/activities/xmlEncoders';
import { parseContent } from '../../../test/factories/activity';

// Long enough to span several chunks.
const POINTS = simulateTrack([{ durationS: 1000, speedMps: 3, cadence: 85 }]);
const GPX = encodeGpx([POINTS], { name: 'Lakeside', type: 'running' });
const SEGMENT_BOUNDARY = '</trkseg>\n<trkseg>';
const TRACK_BOUNDARY = '</trkseg></trk><trk><trkseg>';
const STRAY_POINTS = '<trkpt lat="1" lon="1"></trkpt>'.repeat(1000);

describe('GPX import', () => {
  it('reads the name, sport, start, distance, time and cadence', async () => {
    expect(await parseContent(GPX)).toMatchObject([
      {
        name: 'Lakeside',
        fileType: 'gpx',
        sport: 'run',
        startedAt: '2026-05-17T08:00:00.000Z',
        distanceM: expect.closeTo(3000, 0),
        movingTimeS: 1000,
        cadenceSpm: 170,
        isTruncated: false,
      },
    ]);
  });

  it.each([
    ['a byte order mark', `\uFEFF${GPX}`],
    ['leading whitespace', `  \n  ${GPX}`],
    ['padding after the root element', GPX + '\0'.repeat(100)],
    ['indentation and CRLF', GPX.replaceAll('><', '>\r\n\t<')],
    ['another namespace prefix', GPX.replaceAll('gpxtpx', 'ns3')],
    ['an undeclared prefix', GPX.replaceAll('gpxtpx:cad', 'gpxdata:cadence')],
    [
      'an unknown extension element',
      GPX.replaceAll('gpxtpx:TrackPointExtension', 'vendor'),
    ],
    ['a prefix on every element', GPX.replace(/<(\/?)(\w+[ >])/g, '<$1g:$2')],
    [
      'duplicated cadence',
      GPX.replaceAll('</extensions>', '<cadence>85</cadence></extensions>'),
    ],
    [
      'lon before lat in single quotes',
      GPX.replace(/lat="(.+?)" lon="(.+?)"/g, "lon='$2' lat='$1'"),
    ],
    ['decimal commas', GPX.replace(/(lat="|lon="|<ele>)(-?\d+)\./g, '$1$2,')],
    ['times without an offset', GPX.replace(/T(.{8})\.000Z/g, ' $1')],
    ['times that omit zero seconds', GPX.replaceAll(':00.000Z', 'Z')],
    ['times with an offset', GPX.replace(/T08(.{6})\.000Z/g, 'T10$1+0200')],
    [
      'comments inside points',
      GPX.replaceAll('<ele>', '<!-- <ele>0</ele> --><ele>'),
    ],
    ['space in end tags', GPX.replace(/(<\/[\w:]+)>/g, '$1 >')],
    ['values in CDATA', GPX.replace(/<ele>(.+?)</g, '<ele><![CDATA[$1]]><')],
    [
      'points in a comment',
      GPX.replace('<trkseg>', `<trkseg><!--${STRAY_POINTS}-->`),
    ],
    [
      'points in CDATA',
      GPX.replace('<trk>', `<trk><desc><![CDATA[${STRAY_POINTS}]]></desc>`),
    ],
    [
      'an unescaped ampersand in a link',
      GPX.replace('<trk>', '<trk><link href="/map?a=1&b=2"/>'),
    ],
    [
      'waypoints',
      GPX.replace(
        '<trk>',
        '<wpt lat="1" lon="1"><name>Café</name><type>bike shop</type></wpt><trk>',
      ),
    ],
    [
      'a route beside the track',
      GPX.replace(
        '<trk>',
        '<rte><rtept lat="1" lon="1"/><rtept lat="2" lon="1"/></rte><trk>',
      ),
    ],
  ])('gives the same result with %s', async (_, variant) => {
    expect(await parseContent(variant)).toEqual(await parseContent(GPX));
  });

  it('keeps multi-byte characters that cross a chunk boundary', async () => {
    const name = '走🏃'.repeat(5000);
    expect(await parseContent(encodeGpx([POINTS], { name }))).toMatchObject([
      { name },
    ]);
  });

  it('decodes entities in the name', async () => {
    const gpx = encodeGpx([POINTS], { name: 'Caf&#233; &amp; back' });
    expect(await parseContent(gpx)).toMatchObject([{ name: 'Café & back' }]);
  });

  it('reads a route without time', async () => {
    const gpx = encodeGpx([omitFields(POINTS, 'timeS', 'cadence')])
      .replace(/<\/?trkseg>/g, '')
      .replaceAll('trk', 'rte');
    expect(await parseContent(gpx)).toMatchObject([
      { distanceM: expect.closeTo(3000, 0), movingTimeS: null },
    ]);
  });

  it('joins tracks that continue each other', async () => {
    const gpx = encodeGpx([POINTS.slice(0, 101), POINTS.slice(100)]).replace(
      SEGMENT_BOUNDARY,
      TRACK_BOUNDARY,
    );
    expect(await parseContent(gpx)).toMatchObject([{ movingTimeS: 1000 }]);
  });

  it('keeps tracks of different days apart', async () => {
    const nextDay = POINTS.map(point => ({
      ...point,
      timeS: point.timeS + 86_400,
    }));
    const gpx = encodeGpx([POINTS, nextDay]).replace(
      SEGMENT_BOUNDARY,
      TRACK_BOUNDARY,
    );
    expect(await parseContent(gpx)).toHaveLength(2);
  });

  it.each(['', 'NaN'])('reads the elevation "%s" as missing', async text => {
    const [activity] = await parseContent(
      GPX.replace('<ele>120.0', `<ele>${text}`),
    );
    expect(activity.points[0].eleM).toBeNull();
  });

  it('quotes a time that it cannot read', async () => {
    const gpx = GPX.replace('2026-05-17T08:00:00.000Z', '05/06/2026 8:00');
    await expect(parseContent(gpx)).rejects.toThrow('“05/06/2026 8:00”');
  });

  it.each([
    ['https://www.komoot.de', 1.37, true],
    ['https://www.komoot.de', 1, false],
    ['Garmin Connect', 1.37, false],
  ])(
    'gives a track by %s with intervals of %d s an isPlanned of %s',
    async (creator, intervalS, isPlanned) => {
      const points = POINTS.map((point, index) => ({
        ...point,
        timeS: POINTS[0].timeS + index * intervalS,
      }));
      const gpx = encodeGpx([points]).replace(
        /creator="[^"]*"/,
        `creator="${creator}"`,
      );

      expect(await parseContent(gpx)).toMatchObject([{ isPlanned }]);
    },
  );

  it('rejects a track without points', async () => {
    await expect(parseContent(encodeGpx([[]]))).rejects.toThrow(
      'no recorded distance or time',
    );
  });

  it('names the cause when the file has only waypoints', async () => {
    await expect(
      parseContent('<gpx><wpt lat="1" lon="1"/></gpx>'),
    ).rejects.toThrow('only waypoints');
  });
});
