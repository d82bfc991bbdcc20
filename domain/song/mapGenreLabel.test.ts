import { GENRE_IDS } from '../../model/genre';
import { mapGenreLabel } from './mapGenreLabel';
import { normalizeText } from './normalizeText';

describe('mapGenreLabel', () => {
  it('maps every genre id to itself', () => {
    expect(GENRE_IDS.flatMap(id => mapGenreLabel(normalizeText(id)))).toEqual(
      GENRE_IDS,
    );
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
    ['western swing', 'country'],
  ])('maps %j to %s', (label, expectedId) => {
    expect(mapGenreLabel(normalizeText(label))).toEqual([expectedId]);
  });

  it('ignores a label that names no genre', () => {
    expect(mapGenreLabel('british')).toEqual([]);
  });

  it('maps a term of two genres to both', () => {
    expect(mapGenreLabel('indie rock')).toEqual(['rock', 'indie']);
  });
});
