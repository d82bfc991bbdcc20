import { GENRE_IDS } from '../../model/genre';
import { mapGenreLabels } from './mapGenreLabels';

describe('mapGenreLabels', () => {
  it('maps every genre id to itself', () => {
    expect(GENRE_IDS.flatMap(id => mapGenreLabels([id]))).toEqual(GENRE_IDS);
  });

  it.each([
    ['dance pop', 'pop'],
    ['pop punk', 'punk'],
    ['Pop Rap', 'hip-hop'],
    ['R&B', 'soul'],
    ['rhythm and blues', 'soul'],
    ['Drum & Bass', 'electronic'],
    ['reggaeton', 'latin'],
    ['dancehall', 'reggae'],
    ['k-pop', 'asian-pop'],
    ['uk pop', 'pop'],
    ['latin pop', 'latin'],
    ['christian rock', 'gospel'],
  ])('maps %j to %s', (label, expectedId) => {
    expect(mapGenreLabels([label])).toEqual([expectedId]);
  });

  it('ignores labels that name no genre', () => {
    expect(mapGenreLabels(['british', 'party', ''])).toEqual([]);
  });

  it('lists a genre once', () => {
    expect(mapGenreLabels(['techno', 'deep house'])).toEqual(['dance']);
  });
});
