import { createChart } from '../../test/factories/artistGraph';
import { createSongs } from '../../test/factories/generation';
import { planGenreSample } from './planGenreSample';

const GENRES = ['pop', 'indie', 'folk'];
const charts = [
  createChart(createSongs(400)),
  { ...createChart(createSongs(100)), genre: 'indie' },
  { ...createChart(createSongs(10)), genre: 'folk' },
];

describe('planGenreSample', () => {
  it('weights the artists of a shorter chart by the ratio of the lengths', () => {
    const { weightByArtistId } = planGenreSample(GENRES, charts, 400);

    expect(
      charts.map(chart => weightByArtistId.get(chart.artistIds[0])),
    ).toEqual([undefined, 4, undefined]);
  });

  it('counts a genre with a very short chart as small', () => {
    expect(planGenreSample(GENRES, charts, 400).smallGenres).toEqual(['folk']);
  });

  it('does not count a genre with a truncated chart as small', () => {
    expect(planGenreSample(GENRES, charts, 10).smallGenres).toEqual([]);
  });

  it('returns an empty plan for one genre', () => {
    expect(planGenreSample(['folk'], charts, 400)).toEqual({
      weightByArtistId: new Map(),
      smallGenres: [],
    });
  });
});
