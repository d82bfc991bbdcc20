import {
  omitFields,
  simulateTrack,
} from '../../../dev/activities/simulateTrack';
import { encodeTcx } from '../../../dev/activities/xmlEncoders';
import { parseContent } from '../../../test/factories/activity';

const POINTS = simulateTrack([{ durationS: 1000, speedMps: 3, cadence: 85 }]);
const TCX = encodeTcx('Running', [{ points: POINTS }]);
const TCX_WITHOUT_CADENCE = TCX.replaceAll('<Cadence>85</Cadence>', '');
const ACTIVITY_ELEMENT = /<Activity [\s\S]*<\/Activity>/;

describe('TCX import', () => {
  it('prefers the sum of the lap totals to the points', async () => {
    const tcx = encodeTcx('Running', [
      { points: POINTS.slice(0, 100), totalTimeS: 490, totalDistanceM: 1550 },
      { points: POINTS.slice(100), totalTimeS: 480, totalDistanceM: 1560 },
    ]);
    expect(await parseContent(tcx)).toMatchObject([
      { fileType: 'tcx', movingTimeS: 970, distanceM: 3110 },
    ]);
  });

  it.each([null, 0])(
    'measures the points when the lap totals are %s',
    async total => {
      const tcx = encodeTcx('Running', [
        { points: POINTS, totalTimeS: total, totalDistanceM: total },
      ]);
      expect(await parseContent(tcx)).toMatchObject([
        { movingTimeS: 1000, distanceM: 3000 },
      ]);
    },
  );

  it('measures the points when one lap has no totals', async () => {
    const tcx = encodeTcx('Running', [
      { points: POINTS.slice(0, 100) },
      { points: POINTS.slice(100), totalTimeS: 0, totalDistanceM: 0 },
    ]);
    expect(await parseContent(tcx)).toMatchObject([
      { movingTimeS: 1000, distanceM: 3000 },
    ]);
  });

  it('takes the last lap when the laps have running totals', async () => {
    const tcx = encodeTcx('Running', [
      { points: POINTS.slice(0, 100), totalTimeS: 490, totalDistanceM: 1550 },
      { points: POINTS.slice(100), totalTimeS: 970, totalDistanceM: 3110 },
    ]);
    expect(await parseContent(tcx)).toMatchObject([
      { movingTimeS: 970, distanceM: 3110 },
    ]);
  });

  it.each([120, 900])(
    'takes the last of running totals when a lap has a pause of %i s',
    async pauseS => {
      const leg = { durationS: 500, speedMps: 3 };
      const points = simulateTrack([
        leg,
        leg,
        { durationS: pauseS, speedMps: 0 },
        leg,
      ]);
      const tcx = encodeTcx('Running', [
        { points: points.slice(0, 101) },
        { points: points.slice(101), totalTimeS: 1500, totalDistanceM: 4500 },
      ]);
      expect(await parseContent(tcx)).toMatchObject([
        { movingTimeS: 1500, distanceM: 4500 },
      ]);
    },
  );

  it('sums laps that get longer and have no points', async () => {
    const tcx = encodeTcx('Running', [
      { points: [], totalTimeS: 300, totalDistanceM: 1000 },
      { points: [], totalTimeS: 310, totalDistanceM: 1000 },
    ]);
    expect(await parseContent(tcx)).toMatchObject([
      { movingTimeS: 610, distanceM: 2000 },
    ]);
  });

  it('sums laps that get longer when the points stop early', async () => {
    const tcx = encodeTcx('Running', [
      { points: POINTS.slice(0, 100), totalTimeS: 490, totalDistanceM: 1500 },
      { points: POINTS.slice(100, 130), totalTimeS: 510, totalDistanceM: 1500 },
    ]);
    expect(await parseContent(tcx)).toMatchObject([
      { movingTimeS: 1000, distanceM: 3000 },
    ]);
  });

  it('reads RunCadence from an extension', async () => {
    const tcx = TCX.replaceAll(
      '<Cadence>85</Cadence>',
      '<Extensions><ns3:TPX><ns3:RunCadence>88</ns3:RunCadence></ns3:TPX></Extensions>',
    );
    expect(await parseContent(tcx)).toMatchObject([{ cadenceSpm: 176 }]);
  });

  it.each([
    '<Extensions><LX><AvgRunCadence>81</AvgRunCadence></LX></Extensions>',
    '<Cadence>81</Cadence>',
    '<Steps>2700</Steps>',
  ])('reads %s from the lap when no point has a cadence', async markup => {
    const tcx = TCX_WITHOUT_CADENCE.replace('</Lap>', `${markup}</Lap>`);
    expect(await parseContent(tcx)).toMatchObject([{ cadenceSpm: 162 }]);
  });

  it('weights the average cadence of each lap by its time', async () => {
    const tcx = TCX_WITHOUT_CADENCE.replace(
      '</Lap>',
      '<Cadence>88</Cadence></Lap><Lap><TotalTimeSeconds>100</TotalTimeSeconds><Cadence>55</Cadence></Lap>',
    );
    expect(await parseContent(tcx)).toMatchObject([{ cadenceSpm: 170 }]);
  });

  it('infers a run from the steps of a lap without points', async () => {
    const tcx = encodeTcx('Other', [
      { points: [], totalTimeS: 1000, totalDistanceM: 3000 },
    ]).replace('</Lap>', '<Steps>2700</Steps></Lap>');
    expect(await parseContent(tcx)).toMatchObject([{ sport: 'run' }]);
  });

  it('reads a treadmill run without positions', async () => {
    const tcx = encodeTcx('Running', [
      { points: omitFields(POINTS, 'lat', 'lon', 'eleM') },
    ]);
    expect(await parseContent(tcx)).toMatchObject([
      { distanceM: 3000, movingTimeS: 1000, cadenceSpm: 170 },
    ]);
  });

  it('does not name the activity after the device', async () => {
    const tcx = TCX.replace(
      '</Activity>',
      '<Creator><Name>Watch 5</Name></Creator></Activity>',
    );
    expect(await parseContent(tcx)).toMatchObject([{ name: 'download' }]);
  });

  it('returns the legs of a multisport session without the transition', async () => {
    const [run] = TCX.match(ACTIVITY_ELEMENT);
    const ride = run.replace('Running', 'Biking');
    const transition =
      '<Transition><TotalTimeSeconds>90</TotalTimeSeconds></Transition>';
    const tcx = TCX.replace(
      run,
      `<MultiSportSession><FirstSport>${ride}</FirstSport><NextSport>${transition}${run}</NextSport></MultiSportSession>`,
    );
    expect(await parseContent(tcx)).toMatchObject([
      { sport: 'ride', movingTimeS: 1000 },
      { sport: 'run', movingTimeS: 1000 },
    ]);
  });

  it('reads a course', async () => {
    const [track] = TCX.match(/<Track>[\s\S]*<\/Track>/);
    const tcx = `<TrainingCenterDatabase><Courses><Course><Name>Loop</Name>${track}</Course></Courses></TrainingCenterDatabase>`;
    expect(await parseContent(tcx)).toMatchObject([
      { name: 'Loop', distanceM: 3000 },
    ]);
  });
});
