import { createArtistFeatures } from '../../test/factories/artistGraph';
import type { ArtistFeatures, Neighbour } from './ArtistGraph';
import { ArtistGraphBuilder } from './ArtistGraphBuilder';

const SKA = { labelWeights: { ska: 1 }, year: 1980 };

/** Returns the neighbours of the artist "subject". */
function listNeighbourIds(
  artists: ArtistFeatures[],
  listeningNeighbours?: Neighbour[],
) {
  const builder = new ArtistGraphBuilder(artists);
  const subject = builder.artists.find(({ id }) => id === 'subject')!;
  return builder
    .createNeighbours(subject, listeningNeighbours)
    .neighbours.map(({ artistId }) => artistId);
}

describe('neighbours', () => {
  it('share a label', () => {
    expect(
      listNeighbourIds([
        createArtistFeatures('subject', SKA),
        createArtistFeatures('ska', SKA),
        createArtistFeatures('trance', { labelWeights: { trance: 1 } }),
      ]),
    ).toEqual(['ska']);
  });

  it('include a collaborator without labels', () => {
    expect(
      listNeighbourIds([
        createArtistFeatures('subject', { collaboratorIds: ['guest'] }),
        createArtistFeatures('guest', { collaboratorIds: ['subject'] }),
      ]),
    ).toEqual(['guest']);
  });

  it.each<Partial<ArtistFeatures>>([
    { year: 2020 },
    { language: 'es' },
    { popularity: 30 },
  ])('rank lower with %j', difference => {
    expect(
      listNeighbourIds([
        createArtistFeatures('subject', SKA),
        createArtistFeatures('different', { ...SKA, ...difference }),
        createArtistFeatures('same', SKA),
      ]),
    ).toEqual(['same', 'different']);
  });

  it.each([
    [2, 'by label'],
    [100, 'by listening'],
  ])(
    'of an artist in %d lists start with the one %s',
    (listCount, expected) => {
      const artists = [
        createArtistFeatures('subject', { ...SKA, listCount }),
        createArtistFeatures('by label', { ...SKA, listCount }),
        createArtistFeatures('by listening', { listCount }),
      ];

      expect(
        listNeighbourIds(artists, [
          { artistId: 'by listening', similarity: 0.3 },
        ])[0],
      ).toBe(expected);
    },
  );
});

function createIndieArtist(id, confidence, listeningNeighbourIds = []) {
  return createArtistFeatures(id, {
    genres: ['indie'],
    genreConfidences: { indie: confidence },
    songCount: 2,
    listeningNeighbourIds,
  });
}

function listChartArtistIds(artists: ArtistFeatures[]) {
  return new ArtistGraphBuilder(artists).createCharts()[0].artistIds;
}

describe('charts', () => {
  it('list the artists of each language and genre, the best known first', () => {
    const builder = new ArtistGraphBuilder([
      createArtistFeatures('unknown', { genres: ['pop'], popularity: 10 }),
      createArtistFeatures('famous', { genres: ['pop'], popularity: 90 }),
      createArtistFeatures('german', { genres: ['pop'], language: 'de' }),
    ]);

    expect(builder.createCharts()).toEqual([
      { language: 'en', genre: 'pop', artistIds: ['famous', 'unknown'] },
      { language: 'de', genre: 'pop', artistIds: ['german'] },
    ]);
  });

  it('omit an artist whose labels barely support the genre', () => {
    expect(
      listChartArtistIds([
        createIndieArtist('clear', 0.6),
        createIndieArtist('doubtful', 0.4),
      ]),
    ).toEqual(['clear']);
  });

  it('need more confidence for an artist with a single song', () => {
    expect(
      listChartArtistIds([
        createIndieArtist('two songs', 0.6),
        { ...createIndieArtist('one song', 0.6), songCount: 1 },
      ]),
    ).toEqual(['two songs']);
  });

  it('follow the genres of co-listening neighbours where labels give low confidence', () => {
    const indieIds = ['first', 'second', 'third'];

    expect(
      listChartArtistIds([
        ...indieIds.map(id => createIndieArtist(id, 0.9)),
        createIndieArtist('confirmed', 0.45, indieIds),
        createIndieArtist('contradicted', 0.55, ['house', 'techno', 'trance']),
      ]),
    ).toEqual([...indieIds, 'confirmed']);
  });
});
