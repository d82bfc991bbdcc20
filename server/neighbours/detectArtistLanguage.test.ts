import { detectArtistLanguage } from './detectArtistLanguage';

describe('detectArtistLanguage', () => {
  it.each([
    ['la noche que te fuiste corazon de madera quiero bailar contigo', 'es'],
    ['the night you left wooden heart i want to dance', 'en'],
    ['fiesta', 'en'],
    ['', 'en'],
  ])('reads the titles %j as %s', (titles, language) => {
    expect(detectArtistLanguage(titles, {})).toBe(language);
  });

  it('follows a regional label when the titles are English', () => {
    expect(detectArtistLanguage('the night you left', { 'k pop': 0.4 })).toBe(
      'ko',
    );
  });
});
